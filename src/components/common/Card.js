import { Pressable, View } from 'react-native';
import useTheme from '../../hooks/useTheme';
import { shadows } from '../../styles';

export default function Card({ onPress, padded = true, className = '', style, ...props }) {
  const { dark } = useTheme();
  // A shadow cannot be seen on a dark page, so there a border draws the edge.
  const frame = `rounded-2xl border bg-surface ${dark ? 'border-line' : 'border-surface'} ${padded ? 'p-4' : ''} ${className}`;
  const look = [shadows.card, style];

  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`active:opacity-70 ${frame}`} style={look} {...props} />
  ) : (
    <View className={frame} style={look} {...props} />
  );
}
