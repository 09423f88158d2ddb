import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// As tall as the keyboard or the home bar. It shrinks the page, so the caret is never behind the keyboard.
export default function KeyboardSpace({ color }) {
  const { bottom } = useSafeAreaInsets();
  const { height } = useReanimatedKeyboardAnimation();
  const size = useAnimatedStyle(() => ({ height: Math.max(-height.value, bottom) }), [bottom]);
  return <Animated.View style={[{ backgroundColor: color }, size]} />;
}
