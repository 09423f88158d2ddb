import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import { View } from 'react-native';
import Button from './Button';

// Android has one dialog for the date and another for the time. Each keeps the other part of the value.
export default function DateTimeInput({ label, value, onChange, minimumDate }) {
  const is24Hour = Boolean(getCalendars()[0].uses24hourClock);
  const parts = [
    { mode: 'date', icon: 'calendar-outline', text: value ? format(value, 'd MMM yyyy') : 'Choose a date' },
    { mode: 'time', icon: 'time-outline', text: value ? format(value, is24Hour ? 'HH:mm' : 'p') : 'Choose a time' },
  ];
  const open = (mode) =>
    DateTimePickerAndroid.open({
      mode,
      is24Hour,
      minimumDate,
      value: value ?? minimumDate ?? new Date(),
      onValueChange: (_event, date) => onChange(date),
    });

  return (
    <View className="flex-row flex-wrap gap-2">
      {parts.map(({ mode, icon, text }) => (
        <Button
          key={mode}
          kind="outlined"
          compact
          icon={icon}
          label={text}
          aria-label={`${label}, ${mode}: ${text}`}
          onPress={() => open(mode)}
        />
      ))}
    </View>
  );
}
