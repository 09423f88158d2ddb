import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { readStanding } from '../commands/openPost';
import { sendPost } from '../commands/publish';
import useAction, { runCommand } from './useAction';
import useFeedback from './useFeedback';

const UNSAVED = {
  title: 'Your latest changes are not saved',
  choices: [
    { id: 'stay', label: 'Keep editing', kind: 'filled' },
    { id: 'leave', label: 'Leave and lose them', kind: 'danger' },
  ],
};

const STILL_QUEUED = {
  title: 'Send this version instead?',
  message: 'An earlier version of this post is waiting to upload. Either way, your edits are saved on this phone.',
  choices: [
    { id: 'send', label: 'Send this version', kind: 'filled' },
    { id: 'earlier', label: 'Send the earlier version', kind: 'outlined' },
  ],
};

/**
 * Saves the open post, if there is one, as the writer leaves the screen or the app, and stops them leaving if that fails.
 * Gives `mayLeave()`, the same for a screen that is about to show another post.
 */
export default function useSaveBeforeLeaving(localId, copy) {
  const navigation = useNavigation();
  const { attempt } = useAction();
  const { ask } = useFeedback();
  const deciding = useRef(null);

  const mayLeave = useCallback(() => {
    async function decide() {
      if (!copy?.getState().isTouched) return true;
      if (!(await copy.flush())) return (await ask({ ...UNSAVED, message: copy.getState().saveError })) === 'leave';
      const standing = await runCommand(readStanding, { localId });
      if (!standing?.isQueued || !standing.hasEdits || standing.isDeleted || standing.syncState === 'conflict')
        return true;
      const answer = await ask(STILL_QUEUED);
      return answer === 'send' ? (await attempt(sendPost, { localId })).ok : answer === 'earlier';
    }
    deciding.current ??= decide().finally(() => (deciding.current = null));
    return deciding.current;
  }, [ask, attempt, copy, localId]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && copy?.flushNow());
    return () => subscription.remove();
  }, [copy]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (!copy?.getState().isTouched) return;
        event.preventDefault();
        if (!deciding.current && (await mayLeave())) navigation.dispatch(event.data.action);
      }),
    [copy, mayLeave, navigation],
  );

  return mayLeave;
}
