import { useState } from 'react';
import { View } from 'react-native';

import { lengthProblem } from '../../commands/postRules';
import { fonts, fontSizes, lineHeights } from '../../styles';
import { AppText, BareInput } from '../common';

const LINE_HEIGHT = lineHeights['2xl'];
const MOST_LINES = 3;
const LOOK = {
  flex: undefined,
  fontFamily: fonts.bold,
  fontSize: fontSizes['2xl'],
  lineHeight: LINE_HEIGHT,
  paddingVertical: 7,
  paddingHorizontal: 0,
};

export default function TitleField({ value, onChange, onSubmit, readOnly }) {
  const [contentHeight, setContentHeight] = useState(0);
  const problem = lengthProblem('title', value);
  const oneLine = LINE_HEIGHT + 2 * LOOK.paddingVertical;
  const tallest = oneLine + (MOST_LINES - 1) * LINE_HEIGHT;

  return (
    <View className="px-5 pt-3">
      <BareInput
        aria-label="Title"
        placeholder="Title (optional)"
        value={value}
        onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
        onSubmitEditing={onSubmit}
        onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
        multiline
        rows={1}
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        enterKeyHint="next"
        readOnly={readOnly}
        maxFontSizeMultiplier={1.3}
        style={[
          LOOK,
          { minHeight: value ? Math.min(Math.max(oneLine, contentHeight), tallest) : oneLine, maxHeight: tallest },
        ]}
      />
      {problem ? (
        <AppText variant="caption" tone="danger" role="alert">
          {problem}
        </AppText>
      ) : null}
    </View>
  );
}
