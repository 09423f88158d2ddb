import { useForm } from 'react-hook-form';
import { Button, FormField, Sheet } from '../../common';
import AddressField, { linkAddress } from './AddressField';
import useAskBeforeClosing from '../../../hooks/useAskBeforeClosing';

export default function LinkSheet({ link, onSave, onRemove, onClose }) {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { url: link.url, text: '' } });
  const close = useAskBeforeClosing(formState.isDirty, onClose);
  const save = handleSubmit(({ url, text }) => onSave({ url: linkAddress(url), text: text.trim() }));

  return (
    <Sheet visible title={link.url ? 'Edit link' : 'Add a link'} onClose={close}>
      <AddressField control={control} accepts={(typed) => linkAddress(typed) !== null} onSubmitEditing={save} />
      {link.hasText ? null : (
        <FormField
          control={control}
          name="text"
          label="Text to show"
          hint="Leave it empty to show the address."
          onSubmitEditing={save}
        />
      )}
      <Button label={link.url ? 'Save link' : 'Add link'} onPress={save} />
      {link.url ? <Button label="Remove link" kind="danger" onPress={onRemove} /> : null}
    </Sheet>
  );
}
