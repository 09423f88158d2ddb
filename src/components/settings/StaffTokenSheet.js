import { useForm } from 'react-hook-form';

import { addStaffToken, removeStaffToken } from '../../commands/connect';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import { AppText, Button, Sheet } from '../common';
import useAskBeforeClosing from '../../hooks/useAskBeforeClosing';
import CredentialField from '../setup/CredentialField';

export default function StaffTokenSheet({ account, onClose }) {
  const { toast } = useFeedback();
  const { attempt, isBusy } = useAction();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { staffToken: '' } });
  const close = useAskBeforeClosing(formState.isDirty, onClose);

  async function run(command, form, message) {
    const { ok } = await attempt(command, { accountId: account.id, ...form }, { setError });
    if (!ok) return;
    onClose();
    toast({ message });
  }

  const save = handleSubmit((form) => run(addStaffToken, form, 'Staff token saved'));

  return (
    <Sheet visible title="Staff access" onClose={close}>
      <AppText tone="muted">
        A staff token adds traffic, comments and Social Web, and makes you the author of new posts.
      </AppText>
      <CredentialField control={control} name="staffToken" enterKeyHint="done" onSubmitEditing={save} />
      <Button label="Save token" loading={isBusy} onPress={save} />
      {account.staffTokenRef && account.keyRef && (
        <Button
          label="Remove token"
          kind="danger"
          disabled={isBusy}
          onPress={() => run(removeStaffToken, {}, 'Staff token removed')}
        />
      )}
    </Sheet>
  );
}
