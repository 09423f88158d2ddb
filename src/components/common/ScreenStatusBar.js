import { NavigationContext } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import useTheme from '../../hooks/useTheme';

// Screens stay mounted behind one another, so only the one in front may colour the status bar.
// useIsFocused would throw for a screen drawn outside the navigator, such as a failed launch.
export default function ScreenStatusBar() {
  const { dark } = useTheme();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const focused = useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
  return focused ? <StatusBar style={dark ? 'light' : 'dark'} /> : null;
}
