import { useForm } from 'react-hook-form';

import { removeCloudKey, saveCloudAccess } from '../../commands/aiSettings';
import useAction from '../../hooks/useAction';
import { Button, FormField, Sheet } from '../common';
import useAskBeforeClosing from '../../hooks/useAskBeforeClosing';

export default function CloudKeySheet({ cloud, onSaved, onClose }) {
  const { id: provider, name, hasKey, modelId, defaultModelId } = cloud;
  const { attempt, isBusy } = useAction();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { key: '', modelId: modelId === defaultModelId ? '' : modelId },
  });
  const close = useAskBeforeClosing(formState.isDirty, onClose);

  const save = handleSubmit(async (values) => {
    if ((await attempt(saveCloudAccess, { provider, ...values }, { setError })).ok) onSaved();
  });

  async function remove() {
    if ((await attempt(removeCloudKey, { provider })).ok) onClose();
  }

  return (
    <Sheet visible title={name} onClose={close}>
      <FormField
        control={control}
        name="key"
        label="API key"
        hint={
          hasKey ? 'A key is saved. Leave this empty to keep it.' : `It is sent only to ${name}, and only when you ask.`
        }
        secure
        autoComplete="off"
      />
      <FormField
        control={control}
        name="modelId"
        label="Model id"
        hint={`Leave this empty for ${defaultModelId}.`}
        monospace
      />
      <Button label="Save" loading={isBusy} onPress={save} />
      {hasKey ? <Button label="Remove key" kind="danger" onPress={remove} /> : null}
    </Sheet>
  );
}
