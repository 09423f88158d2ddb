import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { spacing } from '../../styles';
import { useAnyOverlayOpen } from './openOverlays';
import Toast from './Toast';

// Clear of the tab bar and the floating button, or of the editor's rows when the keyboard is up.
const CLEARANCE = 148;

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.md, right: spacing.md, gap: spacing.sm },
  toast: { width: '100%', maxWidth: 480, alignSelf: 'center' },
});

export default function ToastHost() {
  const toasts = useSelector((state) => state.feedback.toasts);
  const { top, bottom } = useSafeAreaInsets();
  // A sheet fills the bottom of the screen, so toasts move to the top while one is open.
  const atTop = useAnyOverlayOpen();
  if (toasts.length === 0) return null;

  return (
    <KeyboardStickyView
      enabled={!atTop}
      offset={{ opened: bottom + spacing.xl }}
      pointerEvents="box-none"
      style={[styles.host, atTop ? { top: top + spacing.sm } : { bottom: bottom + CLEARANCE }]}
    >
      {toasts.map((toast) => (
        // A toast with nothing to press lets taps through to the screen.
        <View key={toast.id} pointerEvents={toast.actionLabel ? 'auto' : 'none'} style={styles.toast}>
          <Toast {...toast} />
        </View>
      ))}
    </KeyboardStickyView>
  );
}
