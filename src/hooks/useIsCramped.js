import { useWindowDimensions } from 'react-native';

// The width, at the usual text size, under which two columns of text break their words.
const ROOM_FOR_TWO_COLUMNS = 280;

/** Whether the text is so large for this screen that things side by side should stack. */
export default function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_TWO_COLUMNS;
}
