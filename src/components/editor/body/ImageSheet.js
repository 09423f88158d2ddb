import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { assetIdOf } from '../../../content';
import { webImageUrl } from '../../../content/urls';
import { Button, FormField, Sheet } from '../../common';
import useCardForm from './useCardForm';

const PICTURE = { width: '100%', height: 132 };

export default function ImageSheet({
  node,
  siteUrl,
  loadPreview,
  renderAltAssist,
  onSave,
  onMakeCover,
  onRemove,
  onClose,
}) {
  const { control, edited, fill, save, close } = useCardForm(node, { onSave, onClose });
  const assetId = assetIdOf(node.src);
  const webImage = webImageUrl(node.src, siteUrl);
  const [preview] = useState(() => (assetId ? loadPreview(assetId).catch(() => null) : webImage));
  const [uri, setUri] = useState(null);

  useEffect(() => {
    Promise.resolve(preview).then(setUri);
  }, [preview]);

  return (
    <Sheet visible title="Image" onClose={close}>
      <View aria-hidden className="overflow-hidden rounded-xl bg-sunken" style={PICTURE}>
        {uri ? <Image source={{ uri }} accessibilityLabel="" contentFit="contain" style={PICTURE} /> : null}
      </View>
      <FormField
        control={control}
        name="alt"
        label="Alt text"
        hint="Describes the image to readers who cannot see it."
      />
      {renderAltAssist?.({ src: node.src, onKeep: (text) => fill('alt', text) })}
      <FormField control={control} name="caption" label="Caption" />
      <Button label="Done" onPress={save} />
      <View className="flex-row gap-3">
        <Button label="Make cover" kind="outlined" compact className="flex-1" onPress={() => onMakeCover(edited())} />
        <Button label="Remove" kind="danger" compact className="flex-1" onPress={onRemove} />
      </View>
    </Sheet>
  );
}
