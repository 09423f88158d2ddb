import Ionicons from '@expo/vector-icons/Ionicons';
import useTheme from '../../hooks/useTheme';

// Decoration only: the control around an icon carries the name.
export default function Icon({ name, size = 22, tone = 'ink', color }) {
  const { tones } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? tones[tone]} />;
}
