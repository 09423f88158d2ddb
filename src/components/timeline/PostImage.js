import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { imageUri } from '../../commands/images';
import { assetIdOf } from '../../content/assets';
import useRead from '../../hooks/useRead';
import useWebImage from '../../hooks/useWebImage';
import { Icon } from '../common';

/** A post's picture, from the phone or the web, over an icon that shows when there is none. Sized by `className`. */
function PostImage({ src, icon = 'image-outline', className = '' }) {
  const assetId = assetIdOf(src);
  const { data: localUri } = useRead(imageUri, assetId ? { assetId } : null);
  const uri = useWebImage(src) ?? localUri;

  return (
    <View aria-hidden className={`items-center justify-center overflow-hidden rounded-xl bg-sunken ${className}`}>
      <Icon name={icon} size={24} tone="outline" />
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit="cover"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

export default memo(PostImage);
