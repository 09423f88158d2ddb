import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { cardFields, withCardFields } from '../../../content';
import useAskBeforeClosing from '../../../hooks/useAskBeforeClosing';

// A form over the parts of a card that can be edited as text.
export default function useCardForm(node, { onSave, onClose }) {
  const [fields] = useState(() => cardFields(node));
  const { control, getValues, setValue, formState } = useForm({
    defaultValues: Object.fromEntries(fields.map(({ name, value }) => [name, value])),
  });
  const { isDirty } = formState;
  const edited = () => withCardFields(node, getValues());

  return {
    fields,
    control,
    edited,
    fill: (name, text) => setValue(name, text, { shouldDirty: true }),
    save: () => (isDirty ? onSave(edited()) : onClose()),
    close: useAskBeforeClosing(isDirty, onClose),
  };
}
