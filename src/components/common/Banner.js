import { Pressable, View } from 'react-native';
import { BAR_TEXT_LIMIT } from '../../styles';
import AppText from './AppText';
import Icon from './Icon';
import SlideIn from './SlideIn';
import { TONES } from './tones';

export default function Banner({ visible = true, tone = 'warning', icon, message, actionLabel, onPress }) {
  if (!visible) return null;

  const look = TONES[tone];
  const frame = `flex-row items-center gap-2 px-4 py-2 ${look.fill}`;
  const text = { variant: 'label', tone: look.text, maxFontSizeMultiplier: BAR_TEXT_LIMIT };
  const content = (
    <>
      <Icon name={icon ?? look.icon} size={18} tone={look.text} />
      <View className="flex-1 flex-row flex-wrap justify-between">
        <AppText {...text} className="shrink pr-2">
          {message}
        </AppText>
        {actionLabel ? (
          <AppText {...text} className="underline">
            {actionLabel}
          </AppText>
        ) : null}
      </View>
      {onPress && !actionLabel ? <Icon name="chevron-forward" size={16} tone={look.text} /> : null}
    </>
  );

  return (
    <View role="status" accessibilityLiveRegion="polite" className="overflow-hidden">
      <SlideIn from={-32}>
        {onPress ? (
          <Pressable role="button" onPress={onPress} className={`min-h-11 active:opacity-70 ${frame}`}>
            {content}
          </Pressable>
        ) : (
          <View className={frame}>{content}</View>
        )}
      </SlideIn>
    </View>
  );
}
