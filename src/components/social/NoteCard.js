import { useState } from 'react';
import { View } from 'react-native';

import { dateAndTime } from '../../utils/dates';
import { countOf } from '../../utils/text';
import { AppText, Button, Card } from '../common';

/** One post, as text only. `onOpen` leads to its thread. */
export default function NoteCard({ item, onOpen, className = '' }) {
  const { author, title, warning, repostedBy, replyCount, attachmentCount } = item.details;
  const [isRevealed, setRevealed] = useState(false);
  const isCovered = Boolean(warning) && !isRevealed;

  return (
    <Card testID="note" role="group" aria-label={`Post by ${author.name}`} className={`gap-2 ${className}`}>
      {repostedBy ? <AppText variant="caption">Reposted by {repostedBy}</AppText> : null}
      <View>
        <AppText variant="strong" numberOfLines={1}>
          {author.name}
        </AppText>
        <AppText variant="caption">{author.handle}</AppText>
      </View>
      {warning ? <AppText variant="label">Content warning: {warning}</AppText> : null}
      {isCovered ? (
        <Button compact kind="outlined" label="Show post" className="self-start" onPress={() => setRevealed(true)} />
      ) : null}
      {title && !isCovered ? <AppText variant="strong">{title}</AppText> : null}
      {item.text && !isCovered ? <AppText selectable>{item.text}</AppText> : null}
      {attachmentCount ? (
        <AppText variant="caption">{countOf(attachmentCount, 'attachment')}, not shown</AppText>
      ) : null}
      <View className="flex-row flex-wrap items-center justify-between">
        <AppText variant="caption">{item.createdAt ? dateAndTime(item.createdAt) : ''}</AppText>
        {onOpen ? (
          <Button
            compact
            kind="ghost"
            icon="chatbubble-outline"
            label={replyCount ? countOf(replyCount, 'reply', 'replies') : 'Reply'}
            className="-my-2 -mr-3"
            onPress={onOpen}
          />
        ) : null}
      </View>
    </Card>
  );
}
