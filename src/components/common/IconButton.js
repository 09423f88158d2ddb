import { Pressable } from 'react-native';
import Icon from './Icon';

export default function IconButton({
  icon,
  label,
  tone = 'primary',
  size,
  selected,
  disabled,
  corners = 'rounded-full',
  className = '',
  children,
  ...props
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={Boolean(disabled)}
      className={`h-11 w-11 items-center justify-center ${corners} active:opacity-50 ${selected ? 'bg-accent' : 'bg-transparent'} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {children ?? <Icon name={icon} size={size} tone={selected ? 'on-accent' : tone} />}
    </Pressable>
  );
}
