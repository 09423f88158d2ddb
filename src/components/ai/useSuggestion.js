import { useState } from 'react';

import useAccount from '../../hooks/useAccount';
import { runCommand } from '../../hooks/useAction';
import { UserError } from '../../utils/errors';

async function outcomeOf(command, args) {
  try {
    return { answer: await runCommand(command, args) };
  } catch (error) {
    if (error instanceof UserError) return { failure: error.message };
    runCommand((ctx) => ctx.reportError(error));
    return { failure: 'Something went wrong in the app.' };
  }
}

/** One request to a model: `start(args)`, then `answer` or `failure`. An answer that comes after `reset` is dropped. */
export default function useSuggestion(command) {
  const { account } = useAccount();
  const [{ args, answer, failure }, setState] = useState({});

  async function start(given) {
    const working = { args: given };
    setState(working);
    const outcome = await outcomeOf(command, { accountId: account.id, ...given });
    setState((state) => (state === working ? { ...working, ...outcome } : state));
  }

  return {
    isIdle: !args,
    answer,
    failure,
    start,
    repeat: (changes) => start({ ...args, ...changes }),
    reset: () => setState({}),
  };
}
