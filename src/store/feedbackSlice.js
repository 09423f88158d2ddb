import { createSlice } from '@reduxjs/toolkit';

const MAX_TOASTS = 3;

const without = (items, id) => items.filter((item) => item.id !== id);

const feedbackSlice = createSlice({
  name: 'feedback',
  initialState: { toasts: [], dialogs: [] },
  reducers: {
    toastShown(state, { payload }) {
      // A repeat replaces its twin, unless that one still offers an action of its own.
      const others = state.toasts.filter((toast) => toast.actionLabel || toast.message !== payload.message);
      state.toasts = [...others, payload].slice(-MAX_TOASTS);
    },
    toastClosed(state, { payload: id }) {
      state.toasts = without(state.toasts, id);
    },
    dialogOpened(state, { payload }) {
      state.dialogs.push(payload);
    },
    dialogClosed(state, { payload: id }) {
      state.dialogs = without(state.dialogs, id);
    },
  },
});

const { toastShown, toastClosed, dialogOpened, dialogClosed } = feedbackSlice.actions;

// Functions cannot live in the store, so they wait here under the id of their toast or dialog.
const callbacks = new Map();
let lastId = 0;

function takeCallback(id) {
  const callback = callbacks.get(id);
  callbacks.delete(id);
  return callback;
}

export const showToast =
  ({ message, tone = 'success', duration, action }) =>
  (dispatch) => {
    const id = ++lastId;
    if (action) callbacks.set(id, action.onPress);
    const readingTime = Math.max(action || tone === 'danger' ? 5000 : 3000, message.length * 60);
    dispatch(toastShown({ id, message, tone, duration: duration ?? readingTime, actionLabel: action?.label }));
  };

export const closeToast =
  (id, { act = false } = {}) =>
  (dispatch) => {
    const onPress = takeCallback(id);
    dispatch(toastClosed(id));
    if (act) onPress?.();
  };

export const askQuestion =
  ({ title, message, choices }) =>
  (dispatch) =>
    new Promise((resolve) => {
      const id = ++lastId;
      callbacks.set(id, resolve);
      dispatch(dialogOpened({ id, title, message, choices }));
    });

export const answerQuestion = (id, choiceId) => (dispatch) => {
  dispatch(dialogClosed(id));
  takeCallback(id)?.(choiceId);
};

export default feedbackSlice.reducer;
