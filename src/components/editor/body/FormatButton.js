import { Pressable } from 'react-native';
import { AppText, Icon } from '../../common';

// `selected` is undefined for a button that does something once, and so has no on or off to announce.
export default function FormatButton({ label, icon, glyph, glyphStyle, selected, disabled, onPress }) {
  const tone = selected ? 'on-accent' : 'on-bar';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={Boolean(disabled)}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-xl active:opacity-50 ${selected ? 'bg-accent' : 'bg-transparent'} ${disabled ? 'opacity-40' : ''}`}
    >
      {icon ? (
        <Icon name={icon} tone={tone} />
      ) : (
        <AppText aria-hidden variant="subheading" tone={tone} allowFontScaling={false} style={glyphStyle}>
          {glyph}
        </AppText>
      )}
    </Pressable>
  );
}
