import { memo } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import { TONES } from './tones';

function Chip({ label, tone = 'neutral', icon, className = '' }) {
  const { fill, text } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 self-start rounded-md px-2 py-0.5 ${fill} ${className}`}>
      {icon ? <Icon name={icon} size={12} tone={text} /> : null}
      <AppText variant="overline" tone={text} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

// A recycled row mostly keeps its chip.
export default memo(Chip);
