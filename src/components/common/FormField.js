import { useController } from 'react-hook-form';
import TextField from './TextField';

// Binds a field of the kit to react-hook-form. Fields other than TextField take `value` and `onChange`.
export default function FormField({ control, name, rules, as: Field = TextField, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  const error = fieldState.error?.message;

  return Field === TextField ? (
    <TextField ref={ref} value={String(value ?? '')} onChangeText={onChange} onBlur={onBlur} error={error} {...props} />
  ) : (
    <Field value={value} onChange={onChange} error={error} {...props} />
  );
}
