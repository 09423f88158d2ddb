import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';
import useScreenInFront from '../../hooks/useScreenInFront';
import useTheme from '../../hooks/useTheme';
import { StatusBarStyleContext } from './contexts';

// Screens stay mounted behind one another, so only the one in front may colour the status bar.
export default function ScreenStatusBar() {
  const { dark } = useTheme();
  const style = useContext(StatusBarStyleContext) ?? (dark ? 'light' : 'dark');
  return useScreenInFront() ? <StatusBar style={style} /> : null;
}
