import { Platform, Pressable, Switch, View } from 'react-native';
import useTheme from '../../hooks/useTheme';
import AppText from './AppText';
import { useRowPadding } from './contexts';

// The whole row is the switch: one large target, announced once.
export default function SwitchRow({ label, hint, error, value, onChange, disabled, className = '' }) {
  const { colors } = useTheme();
  const padding = useRowPadding();
  const on = Boolean(value);

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      accessibilityHint={hint}
      disabled={Boolean(disabled)}
      onPress={() => onChange(!on)}
      className={`min-h-14 flex-row items-center gap-3 py-2 active:opacity-70 ${padding} ${className}`}
    >
      <View className="flex-1">
        <AppText variant="strong" tone={disabled ? 'muted' : 'ink'}>
          {label}
        </AppText>
        {error || hint ? (
          <AppText variant="caption" tone={error ? 'danger' : 'muted'}>
            {error || hint}
          </AppText>
        ) : null}
      </View>
      <View aria-hidden className={`pointer-events-none ${disabled ? 'opacity-50' : ''}`}>
        {Platform.OS === 'web' ? (
          // A browser's Switch holds an input, which may not sit inside another control.
          <View className={`h-7 w-12 rounded-full p-0.5 ${on ? 'items-end bg-primary' : 'bg-outline'}`}>
            <View className="h-6 w-6 rounded-full bg-on-bar" />
          </View>
        ) : (
          <Switch value={on} thumbColor={colors.onBar} trackColor={{ true: colors.primary, false: colors.outline }} />
        )}
      </View>
    </Pressable>
  );
}
