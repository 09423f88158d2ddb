import { Image } from 'expo-image';

import { imageUri } from '../../commands/images';
import { assetIdOf } from '../../content';
import useRead from '../../hooks/useRead';
import useWebImage from '../../hooks/useWebImage';

const PICTURE = { height: 120 };

export default function OriginalImage({ src }) {
  const assetId = assetIdOf(src);
  const { data: localUri } = useRead(imageUri, assetId ? { assetId } : null);
  const uri = useWebImage(src) ?? localUri;
  return uri ? <Image source={{ uri }} accessibilityLabel="The image" contentFit="contain" style={PICTURE} /> : null;
}
