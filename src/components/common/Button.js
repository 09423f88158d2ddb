import { useContext } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import useTheme from '../../hooks/useTheme';
import AppText from './AppText';
import { TextLimitContext } from './contexts';
import Icon from './Icon';

const KINDS = {
  filled: { frame: 'border-primary bg-primary', tone: 'on-primary' },
  accent: { frame: 'border-accent bg-accent', tone: 'on-accent' },
  outlined: { frame: 'border-primary', tone: 'primary' },
  danger: { frame: 'border-danger', tone: 'danger' },
  ghost: { frame: 'border-transparent', tone: 'primary' },
};

export default function Button({ label, kind = 'filled', icon, loading, disabled, compact, className = '', ...props }) {
  const textLimit = useContext(TextLimitContext);
  const { tones } = useTheme();
  const { frame, tone } = KINDS[kind];
  const size = compact ? 'min-h-11 px-4' : 'min-h-12 px-6';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={Boolean(loading)}
      disabled={Boolean(disabled || loading)}
      className={`flex-row items-center justify-center gap-2 rounded-full border-[1.5px] py-2 active:opacity-70 ${size} ${frame} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {loading ? <ActivityIndicator aria-hidden size="small" color={tones[tone]} /> : null}
      {icon && !loading ? <Icon name={icon} size={18} tone={tone} /> : null}
      <AppText
        variant={compact ? 'label' : 'strong'}
        tone={tone}
        maxFontSizeMultiplier={textLimit}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
