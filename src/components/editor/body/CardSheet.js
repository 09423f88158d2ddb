import { describeCard } from '../../../content';
import { AppText, Button, FormField, Sheet } from '../../common';
import useCardForm from './useCardForm';

export default function CardSheet({ node, onSave, onRemove, onClose }) {
  const { label, hint } = describeCard(node);
  const { fields, control, save, close } = useCardForm(node, { onSave, onClose });
  const showsContent = fields.some(({ multiline }) => multiline);

  return (
    <Sheet visible title={label} onClose={close}>
      {hint && !showsContent ? <AppText>{hint}</AppText> : null}
      {fields.map(({ name, label, multiline, monospace }) => (
        <FormField key={name} control={control} name={name} label={label} multiline={multiline} monospace={monospace} />
      ))}
      {fields.length > 0 ? (
        <Button label="Done" onPress={save} />
      ) : (
        <AppText variant="caption" tone="muted">
          This block goes back to your site exactly as it is. To change it, use Ghost’s editor on the web.
        </AppText>
      )}
      <Button label="Remove" kind="danger" onPress={onRemove} />
    </Sheet>
  );
}
