import { Pressable } from 'react-native';
import { shadows } from '../../styles';
import Icon from './Icon';

export default function Fab({ label, icon = 'add', className = '', ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`absolute bottom-5 right-5 h-14 w-14 items-center justify-center rounded-full bg-accent active:opacity-80 ${className}`}
      style={shadows.floating}
      {...props}
    >
      <Icon name={icon} size={30} tone="on-accent" />
    </Pressable>
  );
}
