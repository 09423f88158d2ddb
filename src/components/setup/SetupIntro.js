import { Image } from 'expo-image';
import { View } from 'react-native';

import { AppText, IconButton } from '../common';

const MARK_SIZE = { width: 96, height: 96 };

export default function SetupIntro({ title, message, onBack }) {
  return (
    <View className="items-center gap-1 pb-1">
      {onBack && (
        <IconButton icon="chevron-back" size={26} label="Back" className="absolute -left-3 top-0" onPress={onBack} />
      )}
      <Image source={require('../../../assets/splash.png')} accessibilityLabel="" style={MARK_SIZE} />
      <AppText variant="title" numberOfLines={3} className="text-center">
        {title}
      </AppText>
      <AppText tone="muted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
