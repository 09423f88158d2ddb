import { format } from 'date-fns/format';
import { useState } from 'react';
import useTheme from '../../hooks/useTheme';

const asInputText = (date) => (date ? format(date, "yyyy-MM-dd'T'HH:mm") : '');

export default function DateTimeInput({ label, value, onChange, minimumDate }) {
  const { dark } = useTheme();
  // While a part is being retyped the input's value is empty, and writing the old date back would undo the typing.
  const [incomplete, setIncomplete] = useState(false);

  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={incomplete ? '' : asInputText(value)}
      min={asInputText(minimumDate)}
      max="9999-12-31T23:59"
      onChange={({ target }) => {
        setIncomplete(!target.value);
        if (target.value) onChange(new Date(target.value));
      }}
      onBlur={() => setIncomplete(false)}
      className="min-h-[50px] w-full rounded-xl border border-outline bg-surface px-3.5 font-body-medium text-base text-ink"
      style={{ colorScheme: dark ? 'dark' : 'light' }}
    />
  );
}
