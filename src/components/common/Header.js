import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from './AppText';
import IconButton from './IconButton';

export default function Header({ title, subtitle, onBack, left, right, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b-2 border-accent bg-surface" style={{ paddingTop: top }}>
      <View className={`min-h-14 flex-row items-center gap-1 py-1 pr-2 ${onBack ? 'pl-1' : 'pl-4'}`}>
        {onBack ? <IconButton icon="chevron-back" size={26} label="Back" onPress={onBack} /> : null}
        {left}
        <View className="flex-1">
          {title ? (
            <AppText variant="heading" aria-level={1} numberOfLines={1} className={onBack ? 'text-lg' : ''}>
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText variant="caption" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {right}
      </View>
      {children ? <View className="gap-2 px-4 pb-3">{children}</View> : null}
    </View>
  );
}
