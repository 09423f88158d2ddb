import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

// Lets the screen that has just come to the front draw first.
const DELAY_MS = 500;

/** Builds an empty editor out of sight while this screen is in front, so that a tap has only to fill it. */
export default function useSpareEditor() {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => navigation.preload('Editor'), DELAY_MS);
      return () => clearTimeout(timer);
    }, [navigation]),
  );
}
