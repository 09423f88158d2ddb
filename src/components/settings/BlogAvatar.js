import { View } from 'react-native';

import { colorsFor } from '../../styles';
import { clip } from '../../utils/text';
import { AppText } from '../common';

/** The blog's emoji, or its initial, on its own accent whichever blog is showing. */
export default function BlogAvatar({ account: { name, emoji, accent } }) {
  return (
    <View
      aria-hidden
      className="h-9 w-9 items-center justify-center rounded-full"
      style={{ backgroundColor: colorsFor('light', accent).accent }}
    >
      <AppText variant="subheading" tone="on-accent" allowFontScaling={false}>
        {emoji || clip(name, 1).toUpperCase()}
      </AppText>
    </View>
  );
}
