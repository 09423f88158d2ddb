import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useLayoutEffect, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import useTheme from '../../hooks/useTheme';
import { fonts, fontSizes } from '../../styles';
import { InSheetContext } from './contexts';

const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

// The unframed text input that fields are built on.
export default function BareInput({ value, onChangeText, monospace, style, ...props }) {
  const { colors, dark } = useTheme();
  // The sheet's own input lifts it above the keyboard. A browser has no need of that, and there it throws on blur.
  const inPhoneSheet = useContext(InSheetContext) && Platform.OS !== 'web';
  const Input = inPhoneSheet ? BottomSheetTextInput : TextInput;

  // A sheet's content gets its new props one render late. Holding the typed text for that render
  // stops the native field from being reset to the old value, which would move the caret.
  const [typed, setTyped] = useState(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useLayoutEffect(() => setTyped(null), [typed]);

  const text = {
    flex: 1,
    minWidth: 0,
    color: colors.ink,
    fontFamily: monospace ? MONOSPACE : fonts.medium,
    fontSize: fontSizes.base,
    outlineWidth: 0,
    outlineStyle: 'solid',
  };

  return (
    <Input
      value={typed ?? value}
      onChangeText={(next) => {
        if (inPhoneSheet && value !== undefined) setTyped(next);
        onChangeText?.(next);
      }}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[text, style]}
      {...props}
    />
  );
}
