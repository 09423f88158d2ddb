import { useReducedMotion } from 'react-native-reanimated';
import useScreenInFront from '../../hooks/useScreenInFront';
import Overlay from './Overlay';
import SheetPanel, { SLIDE_MS } from './SheetPanel';

// A sheet steps aside while another screen, such as Upgrade, covers its own, and returns with it.
function OpenSheet(props) {
  const exitMs = useReducedMotion() ? 0 : SLIDE_MS;
  if (!useScreenInFront()) return null;
  return (
    <Overlay exitMs={exitMs}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

// The content is drawn by OverlayProvider, so it sees the app's contexts and not those of its screen.
export default function Sheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}
