import Overlay from './Overlay';
import SheetPanel, { SLIDE_MS } from './SheetPanel';

// The content is drawn by OverlayProvider, so it sees the app's contexts and not those of its screen.
export default function Sheet({ visible, ...props }) {
  if (!visible) return null;
  return (
    <Overlay exitMs={SLIDE_MS}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
