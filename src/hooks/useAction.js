import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';

import { getRuntime } from '../runtime';
import { UserError } from '../utils/errors';
import useFeedback from './useFeedback';

/** Runs `command(ctx, args)` and leaves failures to the caller. */
export const runCommand = async (command, args = {}) => command(await getRuntime(), args);

/**
 * `attempt(command, args, { setError })` resolves with `{ ok, value, error }` and has already told the writer of a
 * failure: a Pro gate opens Upgrade, field messages go to a form's `setError`, and anything else is a toast.
 */
export default function useAction() {
  const navigation = useContext(NavigationContainerRefContext);
  const { toast } = useFeedback();
  const [running, setRunning] = useState(0);

  const explain = useCallback(
    (error, setError) => {
      if (error.code === 'upgrade') {
        navigation.navigate('Upgrade', { reason: error.message });
      } else if (error.fields && setError) {
        for (const [field, message] of Object.entries(error.fields)) setError(field, { message });
      } else if (error instanceof UserError) {
        toast({ message: error.message, tone: 'danger' });
      } else {
        runCommand((ctx) => ctx.reportError(error));
        toast({ message: 'Something went wrong in the app. Please try again.', tone: 'danger' });
      }
    },
    [navigation, toast],
  );

  const attempt = useCallback(
    async (command, args, { setError } = {}) => {
      setRunning((count) => count + 1);
      try {
        return { ok: true, value: await runCommand(command, args) };
      } catch (error) {
        explain(error, setError);
        return { ok: false, error };
      } finally {
        setRunning((count) => count - 1);
      }
    },
    [explain],
  );

  return { attempt, isBusy: running > 0 };
}
