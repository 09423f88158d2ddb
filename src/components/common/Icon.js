/** @jsxImportSource react */
// The line above keeps NativeWind from wrapping the Text: a list row draws several icons, and none has a class.
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import glyphs from '../../../assets/fonts/glyphs.json';
import useTheme from '../../hooks/useTheme';
import { ICON_FONT } from '../../styles';

const styles = StyleSheet.create({ glyph: { fontFamily: ICON_FONT, userSelect: 'none' } });

function missingGlyph(name) {
  if (__DEV__) throw new Error(`No icon "${name}". Write its whole name in quotes and run scripts/build-fonts.mjs.`);
  return glyphs['help-circle-outline'];
}

// Takes any Ionicons name that is written out in src. Decoration only: the control around an icon carries the name.
function Icon({ name, size = 22, tone = 'ink', color }) {
  const { tones } = useTheme();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color: color ?? tones[tone] }]}>
      {glyphs[name] ?? missingGlyph(name)}
    </Text>
  );
}

export default memo(Icon);
