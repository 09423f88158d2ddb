import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles';
import ScreenStatusBar from './ScreenStatusBar';
import ThemeProvider from './ThemeProvider';

const SCROLL_CONTENT = { flexGrow: 1, width: '100%', maxWidth: 720, alignSelf: 'center' };

export default function Screen({
  header,
  footer,
  scroll,
  scheme,
  insetBottom,
  refreshControl,
  className = '',
  children,
}) {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBar = aboveTabBar ? 0 : insets.bottom;
  const underBody = footer ? 0 : homeBar;

  const screen = (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: header ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <ScreenStatusBar />
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={spacing.xxl + (footer ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[SCROLL_CONTENT, { paddingBottom: underBody + spacing.md }]}
        >
          <View className={`grow gap-4 p-4 ${className}`}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className={`flex-1 ${className}`} style={insetBottom ? { marginBottom: underBody } : undefined}>
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: homeBar }}>
          <View
            className="gap-2 border-t border-line bg-surface px-4 pt-3"
            style={{ paddingBottom: homeBar + 12 }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );

  return scheme ? <ThemeProvider scheme={scheme}>{screen}</ThemeProvider> : screen;
}
