import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

// Navigators hide a covered screen from screen readers, but in a browser the Tab key would still reach it.
function InertWhenCovered({ children }) {
  return (
    <View className="flex-1" inert={!useIsFocused()}>
      {children}
    </View>
  );
}

export default function screenLayout({ children }) {
  return <InertWhenCovered>{children}</InertWhenCovered>;
}
