import { countUnsentWork, disconnectAccount } from '../../commands/accounts';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import { countOf } from '../../utils/text';
import { Button } from '../common';

const WHAT_GOES = 'Its posts, photos, templates and keys are deleted from this phone. Nothing changes on the site.';

function questionFor({ name }, unsent) {
  const warning = `${countOf(unsent, 'post has', 'posts have')} work that is not on the site yet, which will be lost.`;
  return {
    title: `Disconnect ${name}?`,
    message: unsent ? `${warning}\n\n${WHAT_GOES}` : WHAT_GOES,
    choices: [
      { id: 'cancel', label: 'Cancel', kind: 'filled' },
      { id: 'disconnect', label: unsent ? 'Disconnect anyway' : 'Disconnect', kind: 'danger' },
    ],
  };
}

export default function DisconnectButton({ account }) {
  const { ask, toast } = useFeedback();
  const { attempt, isBusy } = useAction();

  async function disconnect() {
    const unsent = await attempt(countUnsentWork, { accountId: account.id });
    if (!unsent.ok || (await ask(questionFor(account, unsent.value))) !== 'disconnect') return;
    const { ok } = await attempt(disconnectAccount, { accountId: account.id });
    if (ok) toast({ message: `${account.name} is disconnected` });
  }

  return <Button label="Disconnect" kind="danger" loading={isBusy} onPress={disconnect} />;
}
