import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { sharedPhotoUri } from '../../commands/shareToPost';
import { hostOf } from '../../content/urls';
import useRead from '../../hooks/useRead';
import { countOf } from '../../utils/text';
import { AppText, Icon } from '../common';

const MOST_PARTS = 3;

function Photo({ path }) {
  const { data: uri } = useRead(sharedPhotoUri, { path });
  return (
    <View className="h-16 w-16 overflow-hidden rounded-xl bg-sunken">
      {uri ? <Image source={{ uri }} contentFit="cover" accessibilityLabel="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

function Part({ part: { kind, text, url }, preview }) {
  if (kind !== 'link') {
    return (
      <View className={kind === 'quote' ? 'border-l-4 border-accent pl-3' : ''}>
        <AppText numberOfLines={4}>{text.slice(0, 600)}</AppText>
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-3 rounded-xl border border-line p-3">
      <Icon name="link-outline" tone="primary" />
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={2}>
          {(preview?.url === url && preview.metadata.title) || hostOf(url)}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {url}
        </AppText>
      </View>
    </View>
  );
}

/** A share as it will look in the post. */
export default function SharePreview({ parts, photos, preview }) {
  return (
    <View className="gap-3">
      {parts.slice(0, MOST_PARTS).map((part, index) => (
        <Part key={index} part={part} preview={preview} />
      ))}
      {parts.length > MOST_PARTS ? (
        <AppText variant="caption">and {countOf(parts.length - MOST_PARTS, 'more line')}</AppText>
      ) : null}
      {photos.length ? (
        <View accessible role="img" aria-label={countOf(photos.length, 'photo')} className="flex-row flex-wrap gap-2">
          {photos.map(({ path }) => (
            <Photo key={path} path={path} />
          ))}
        </View>
      ) : null}
    </View>
  );
}
