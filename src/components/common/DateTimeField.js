import DateTimeInput from './DateTimeInput';
import FieldFrame from './FieldFrame';

export default function DateTimeField({ label, hint, error, className, ...props }) {
  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <DateTimeInput label={label} {...props} />
    </FieldFrame>
  );
}
