import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { fonts } from '../styles';

const swapping = (uri) => (Platform.OS === 'web' ? { uri, display: FontDisplay.SWAP } : uri);

const FONT_FILES = {
  [fonts.regular]: swapping(Montserrat_400Regular),
  [fonts.medium]: swapping(Montserrat_500Medium),
  [fonts.semibold]: swapping(Montserrat_600SemiBold),
  [fonts.bold]: swapping(Montserrat_700Bold),
  ...Ionicons.font,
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
