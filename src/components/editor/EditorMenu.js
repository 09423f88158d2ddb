import { useNavigation } from '@react-navigation/native';

import { requireAccount } from '../../commands/gates';
import { isBlank } from '../../commands/postRules';
import useAction from '../../hooks/useAction';
import usePostActions from '../../hooks/usePostActions';
import { ActionMenu } from '../common';

export default function EditorMenu({ standing, fields, copy, openSheet, onClose }) {
  const navigation = useNavigation();
  const { attempt } = useAction();
  const { menuFor } = usePostActions({ before: copy.flush, onDeleted: navigation.goBack });
  const withPro = (sheet) => async () => {
    const { ok } = await attempt((ctx) =>
      requireAccount(ctx, standing.accountId, { pro: 'Using templates', write: true }),
    );
    if (ok && (await copy.flush())) openSheet(sheet);
  };

  const actions = [
    standing.status === 'scheduled' && {
      label: 'Reschedule or publish now',
      icon: 'calendar-outline',
      onPress: () => openSheet('publish'),
    },
    isBlank(fields)
      ? { label: 'Start from a template', icon: 'documents-outline', onPress: withPro('pickTemplate') }
      : { label: 'Save as template', icon: 'documents-outline', onPress: withPro('saveTemplate') },
    ...(standing.isNew ? [] : menuFor(standing)),
  ];
  return <ActionMenu visible title="This post" actions={actions} onClose={onClose} />;
}
