import DateTimePicker from '@react-native-community/datetimepicker';
import { View } from 'react-native';
import useTheme from '../../hooks/useTheme';

// iOS draws the date and the time in one compact control.
export default function DateTimeInput({ label, value, onChange, minimumDate }) {
  const { colors, dark } = useTheme();
  return (
    <View className="min-h-11 flex-row items-center">
      <DateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        value={value ?? minimumDate ?? new Date()}
        minimumDate={minimumDate}
        onValueChange={(_event, date) => onChange(date)}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
      />
    </View>
  );
}
