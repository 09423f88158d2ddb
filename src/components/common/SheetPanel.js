import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useDismissRequest from '../../hooks/useDismissRequest';
import useFieldInView from '../../hooks/useFieldInView';
import useModalFocus from '../../hooks/useModalFocus';
import useTheme from '../../hooks/useTheme';
import { spacing } from '../../styles';
import AppText from './AppText';
import { InSheetContext } from './contexts';
import IconButton from './IconButton';

export const SLIDE_MS = 220;
const SLIDE = { duration: SLIDE_MS };
const MAX_WIDTH = 640;

// The library's own background and handle announce themselves as sliders.
const Background = ({ style }) => <View style={style} className="pointer-events-none rounded-t-3xl bg-surface" />;

const Handle = () => (
  <View className="items-center pb-1 pt-2.5">
    <View className="h-1 w-10 rounded-full bg-outline/50" />
  </View>
);

export default function SheetPanel({ title, onClose, onTop, leaving, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheet = useRef(null);
  const titleRef = useRef(null);
  const scroller = useRef(null);
  const content = useRef(null);
  const position = useSharedValue(-1);
  const scrim = useAnimatedStyle(() => ({ opacity: interpolate(position.get(), [-1, 0], [0, 0.55], 'clamp') }));
  const [swipes, setSwipes] = useState(0);

  useDismissRequest(onTop, onClose);
  useModalFocus(titleRef);
  useFieldInView(onTop, scroller, content);

  useEffect(() => {
    if (leaving) sheet.current?.forceClose();
    // Swiped away, but its owner has kept it open, perhaps to ask about unsaved text.
    else if (swipes > 0) sheet.current?.snapToIndex(0);
  }, [leaving, swipes]);

  const onSwipedAway = () => {
    if (leaving) return;
    Keyboard.dismiss();
    onClose();
    setSwipes((count) => count + 1);
  };

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} className="flex-1">
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrim]}>
        <Pressable aria-hidden tabIndex={-1} className="flex-1" onPress={() => onClose()} />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        animatedIndex={position}
        animationConfigs={SLIDE}
        onClose={onSwipedAway}
        enablePanDownToClose
        // With a mouse, dragging over the content selects text.
        enableContentPanningGesture={Platform.OS !== 'web'}
        topInset={insets.top + spacing.md}
        keyboardBlurBehavior="restore"
        backgroundComponent={Background}
        handleComponent={Handle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      >
        <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
          <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2">
            <AppText ref={titleRef} variant="heading" numberOfLines={4} className="flex-1 text-lg">
              {title}
            </AppText>
            <IconButton icon="close" label="Close" tone="muted" onPress={() => onClose()} />
          </View>
          <View
            ref={content}
            collapsable={false}
            className="gap-4 px-5 pt-1"
            style={{ paddingBottom: insets.bottom + spacing.lg }}
          >
            <InSheetContext value>{children}</InSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
