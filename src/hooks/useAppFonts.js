import { FontDisplay, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { fonts, ICON_FONT } from '../styles';

const swapping = (uri) => (Platform.OS === 'web' ? { uri, display: FontDisplay.SWAP } : uri);

// Made by scripts/build-fonts.mjs.
const FONT_FILES = {
  [fonts.regular]: swapping(require('../../assets/fonts/Montserrat_400Regular.ttf')),
  [fonts.medium]: swapping(require('../../assets/fonts/Montserrat_500Medium.ttf')),
  [fonts.semibold]: swapping(require('../../assets/fonts/Montserrat_600SemiBold.ttf')),
  [fonts.bold]: swapping(require('../../assets/fonts/Montserrat_700Bold.ttf')),
  [ICON_FONT]: require('../../assets/fonts/Icons.ttf'),
};

SplashScreen.preventAutoHideAsync();

// Says when text can be drawn, and lifts the splash then. A phone never redraws text whose font
// arrives late, so it waits; a browser does, so it starts at once.
export default function useAppFonts() {
  const [loaded, error] = useFonts(FONT_FILES);
  const canDraw = Platform.OS === 'web' || loaded || Boolean(error);

  useEffect(() => {
    if (canDraw) SplashScreen.hide();
  }, [canDraw]);

  return canDraw;
}
