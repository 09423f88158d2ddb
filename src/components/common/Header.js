import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_LIMIT } from '../../styles';
import AppText from './AppText';
import { TextLimitContext } from './contexts';
import IconButton from './IconButton';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: BAR_TEXT_LIMIT };

export default function Header({ title, subtitle, onBack, left, right, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b-2 border-accent bg-surface" style={{ paddingTop: top }}>
      <TextLimitContext value={BAR_TEXT_LIMIT}>
        <View className={`min-h-14 flex-row items-center gap-1 py-1 pr-2 ${onBack ? 'pl-1' : 'pl-4'}`}>
          {onBack ? <IconButton icon="chevron-back" size={26} label="Back" onPress={onBack} /> : null}
          {left}
          <View className="flex-1">
            {title ? (
              <AppText variant="heading" aria-level={1} {...ONE_LINE} className={onBack ? 'text-lg' : ''}>
                {title}
              </AppText>
            ) : null}
            {subtitle ? (
              <AppText variant="caption" {...ONE_LINE}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {right}
        </View>
        {children ? <View className="gap-2 px-4 pb-3">{children}</View> : null}
      </TextLimitContext>
    </View>
  );
}
