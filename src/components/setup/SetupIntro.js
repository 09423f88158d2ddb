import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';

import { AppText, IconButton } from '../common';

const MARK_SIZE = { width: 96, height: 96 };
// Below this height the mark would push the buttons off the first screen.
const ROOM_FOR_MARK = 760;

export default function SetupIntro({ title, message, onBack }) {
  const hasRoom = useWindowDimensions().height >= ROOM_FOR_MARK;
  return (
    <View className="items-center gap-1 pb-1">
      {onBack && (
        <IconButton icon="chevron-back" size={26} label="Back" className="-ml-3 -mt-2 self-start" onPress={onBack} />
      )}
      {hasRoom && <Image source={require('../../../assets/splash.png')} accessibilityLabel="" style={MARK_SIZE} />}
      <AppText variant="title" numberOfLines={3} className="text-center">
        {title}
      </AppText>
      <AppText tone="muted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
