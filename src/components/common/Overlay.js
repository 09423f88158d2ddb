import { useContext, useLayoutEffect, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { OverlayContext } from './contexts';
import { countAsOpen } from './openOverlays';

let lastId = 0;

// Hands its one child to OverlayProvider, which adds the props `onTop` and `leaving`.
// After unmounting, the child stays for `exitMs` so that it can animate out.
export default function Overlay({ exitMs = 0, children }) {
  const host = useContext(OverlayContext);
  const [id] = useState(() => ++lastId);
  // Before the layer mounts, so that a field in it can still take focus. Keyboard.dismiss would miss the editor's WebView.
  useLayoutEffect(() => void KeyboardController.dismiss(), []);
  useLayoutEffect(() => host.show(id, children), [host, id, children]);
  useLayoutEffect(() => () => host.hide(id, exitMs), [host, id, exitMs]);
  useLayoutEffect(() => countAsOpen(), []);
  return null;
}
