import { View } from 'react-native';
import AppText from './AppText';

// The label above a control, and its hint or error below.
export default function FieldFrame({ label, hint, error, noteId, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText id={noteId} role="alert" accessibilityLiveRegion="polite" variant="caption" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText id={noteId} variant="caption">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
