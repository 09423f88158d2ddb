import { dequal } from 'dequal';
import pLimit from 'p-limit';

import { AUTOSAVE_IDLE, AUTOSAVE_LONGEST } from '../constants/timing';
import { patchBetween } from '../content/patch';
import { settingsOf } from '../content/postFields';
import { isEmpty, keepEntries } from '../utils/collections';
import { UserError } from '../utils/errors';
import { readPost } from './openPost';
import { saveEdits } from './saveEdits';

// The word count and the tag row follow the body once typing pauses this long.
const GLANCE_DELAY = 400;

const isStoredAs = (typed, stored) => dequal(typeof typed === 'string' ? typed.trim() : typed, stored);

/**
 * The text of a post in an open editor, and its autosave. It stores only what changed since its own last save,
 * so it never writes back an old value of a field that the writer did not touch.
 * `state` is `{ fields, isTouched, saveError }`; `fields.lexical` may lag the page by a moment.
 */
export function createWorkingCopy(ctx, { localId, accountId, type, fields, settingsStamp }) {
  const inTurn = pLimit(1);
  const listeners = new Set();
  const timers = {};
  let state = { fields, isTouched: false, saveError: null };
  let saved = fields;
  let lastStamp = settingsStamp;
  let body = null;
  let isBodyChanged = false;

  function update(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  const show = (values) => update({ fields: { ...state.fields, ...values } });

  function cancelTimer(name) {
    timers[name]?.();
    timers[name] = null;
  }

  function restartTimer(name, task, ms) {
    cancelTimer(name);
    timers[name] = ctx.clock.schedule(task, ms);
  }

  async function save(readBody) {
    try {
      const lexical = isBodyChanged ? await readBody() : state.fields.lexical;
      if (lexical !== state.fields.lexical) show({ lexical });
      const next = state.fields;
      const patch = patchBetween(saved, next);
      if (!isEmpty(patch)) await saveEdits(ctx, { localId, accountId, type, patch });
      saved = next;
      if (state.saveError) update({ saveError: null });
      return true;
    } catch (error) {
      if (!(error instanceof UserError)) ctx.reportError(error);
      update({ saveError: error instanceof UserError ? error.message : 'Could not save on this phone.' });
      return false;
    }
  }

  /** An edit counts as made on the stored value, so that is the one to show. It is no edit itself. */
  async function takeInSettings() {
    const stored = await readPost(ctx, { localId });
    const isNews = (value, name) => state.fields[name] === saved[name] && !isStoredAs(saved[name], value);
    const news = stored ? keepEntries(settingsOf(stored.fields), isNews) : {};
    saved = { ...saved, ...news };
    if (!isEmpty(news)) show(news);
  }

  /** Resolves with whether everything on screen is now stored. */
  function flush() {
    Object.keys(timers).forEach(cancelTimer);
    return inTurn(save, () => body.getLexical());
  }

  function touch() {
    if (!state.isTouched) update({ isTouched: true });
    restartTimer('idle', flush, AUTOSAVE_IDLE);
    // A little early, to leave time for the page to answer.
    if (!timers.longest) restartTimer('longest', flush, AUTOSAVE_LONGEST - GLANCE_DELAY);
  }

  return {
    flush,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** The last body editor is kept after it unmounts, for the final save. */
    attachBody(handle) {
      body = handle ?? body;
    },
    change(values) {
      show(values);
      touch();
    },
    /** For each `settingsStamp` of the stored post. */
    followSettings(stamp) {
      if (stamp !== lastStamp) inTurn(takeInSettings).catch(ctx.reportError);
      lastStamp = stamp;
    },
    noteBodyEdit() {
      isBodyChanged = true;
      touch();
      restartTimer('glance', () => show({ lexical: body.latestLexical() }), GLANCE_DELAY);
    },
    /** For when the app may be frozen or the page is going: stores what is already known, then asks the page. */
    flushNow() {
      inTurn(save, () => body.latestLexical());
      return flush();
    },
  };
}
