import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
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

/** Saves the open post as the writer leaves the screen or the app, and stops them leaving if that fails. */
export default function useSaveBeforeLeaving(localId, copy) {
  const navigation = useNavigation();
  const { attempt } = useAction();
  const { ask } = useFeedback();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && copy.flushNow());
    return () => subscription.remove();
  }, [copy]);

  useEffect(() => {
    let isAsking = false;

    async function mayLeave() {
      if (!(await copy.flush())) return (await ask({ ...UNSAVED, message: copy.getState().saveError })) === 'leave';
      const standing = await runCommand(readStanding, { localId });
      if (!standing?.isQueued || !standing.hasEdits || standing.isDeleted || standing.syncState === 'conflict')
        return true;
      const answer = await ask(STILL_QUEUED);
      return answer === 'send' ? (await attempt(sendPost, { localId })).ok : answer === 'earlier';
    }

    return navigation.addListener('beforeRemove', async (event) => {
      if (!copy.getState().isTouched) return;
      event.preventDefault();
      if (isAsking) return;
      isAsking = true;
      const isAllowed = await mayLeave().finally(() => (isAsking = false));
      if (isAllowed) navigation.dispatch(event.data.action);
    });
  }, [ask, attempt, copy, localId, navigation]);
}
