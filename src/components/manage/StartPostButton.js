import { useNavigation } from '@react-navigation/native';

import { draftFromTemplate } from '../../commands/templates';
import useAction from '../../hooks/useAction';
import { IconButton } from '../common';

export default function StartPostButton({ template }) {
  const navigation = useNavigation();
  const { attempt, isBusy } = useAction();

  async function start() {
    const { ok, value } = await attempt(draftFromTemplate, { accountId: template.accountId, id: template.id });
    if (ok) navigation.navigate('Editor', { localId: value });
  }

  return (
    <IconButton
      icon="create-outline"
      tone="primary"
      label={`Start a post from ${template.name}`}
      disabled={isBusy}
      onPress={start}
    />
  );
}
