import { useForm } from 'react-hook-form';
import { safeUrl } from '../../../content';
import { Button, Sheet } from '../../common';
import AddressField from './AddressField';
import useAskBeforeClosing from '../../../hooks/useAskBeforeClosing';

const isWebAddress = (typed) => Boolean(safeUrl(typed)?.startsWith('http'));

export default function LinkCardSheet({ onSave, onClose }) {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { url: '' } });
  const close = useAskBeforeClosing(formState.isDirty, onClose);
  const save = handleSubmit(({ url }) => onSave(safeUrl(url)));

  return (
    <Sheet visible title="Add a link card" onClose={close}>
      <AddressField
        control={control}
        accepts={isWebAddress}
        hint="Your site fills in the title and description when it can be reached."
        onSubmitEditing={save}
      />
      <Button label="Add card" onPress={save} />
    </Sheet>
  );
}
