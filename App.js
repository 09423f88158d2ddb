import './global.css';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import useAppFonts from './src/hooks/useAppFonts';
import AppRoot from './src/navigation/AppRoot';
import store from './src/store';

export default function App() {
  const canDraw = useAppFonts();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <Provider store={store}>{canDraw ? <AppRoot /> : null}</Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
