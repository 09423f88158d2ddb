import { StatusBar } from 'expo-status-bar';
import useScreenInFront from '../../hooks/useScreenInFront';
import useTheme from '../../hooks/useTheme';

// Screens stay mounted behind one another, so only the one in front may colour the status bar.
export default function ScreenStatusBar() {
  const { dark } = useTheme();
  return useScreenInFront() ? <StatusBar style={dark ? 'light' : 'dark'} /> : null;
}
