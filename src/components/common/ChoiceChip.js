import { useContext } from 'react';
import { Pressable } from 'react-native';
import AppText from './AppText';
import { TextLimitContext } from './contexts';
import Icon from './Icon';

export default function ChoiceChip({ label, selected, icon, role = 'radio', disabled, className = '', ...props }) {
  const textLimit = useContext(TextLimitContext);
  const tone = selected ? 'on-primary' : 'ink';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={Boolean(disabled)}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-4 active:opacity-70 ${selected ? 'bg-primary' : 'bg-sunken'} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
      <AppText variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={textLimit} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
