import { Pressable, ScrollView, View } from 'react-native';

import { countOf } from '../../utils/text';
import { AppText, Icon, IconButton } from '../common';
import PostImage from '../timeline/PostImage';

/** The line between the page and the format row: tags, the word count, the cover and the way to Post settings. */
export default function TagRow({ tags, cover, wordCount, onEditTags, onSettings, readOnly }) {
  const names = tags.map(({ name }) => name);
  return (
    <View className="flex-row items-center gap-2 border-t border-line pr-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        className="flex-1"
      >
        <Pressable
          role="button"
          aria-label={names.length ? `Tags: ${names.join(', ')}` : 'Add tag'}
          disabled={readOnly}
          onPress={onEditTags}
          className="min-h-11 flex-row items-center gap-1.5 pl-5 pr-2 active:opacity-60"
        >
          <Icon name="pricetag-outline" size={16} tone="muted" />
          {names.length ? null : <AppText variant="caption">Add tag</AppText>}
          {names.map((name) => (
            <View key={name} className="rounded-full bg-primary-tint px-2.5 py-1">
              <AppText variant="label" tone="primary">
                {name}
              </AppText>
            </View>
          ))}
        </Pressable>
      </ScrollView>
      <AppText variant="caption">{countOf(wordCount, 'word')}</AppText>
      {cover ? (
        <Pressable
          role="button"
          aria-label="Cover"
          disabled={readOnly}
          onPress={onSettings}
          className="-mr-2 h-11 w-11 items-center justify-center active:opacity-60"
        >
          <PostImage src={cover} className="h-9 w-9" />
        </Pressable>
      ) : null}
      <IconButton icon="options-outline" label="Post settings" disabled={readOnly} onPress={onSettings} />
    </View>
  );
}
