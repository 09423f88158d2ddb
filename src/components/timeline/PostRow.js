import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';

import { labelOf } from '../../content/postFields';
import useIsCramped from '../../hooks/useIsCramped';
import { selectSync } from '../../store/syncSlice';
import { countOf } from '../../utils/text';
import { AppText, Card, Chip, IconButton } from '../common';
import MarkedText from './MarkedText';
import PostImage from './PostImage';
import { badgeOf, chipOf, dateLineOf } from './postLabels';
import SyncBadge from './SyncBadge';

function iconOf({ thumbnail, type, title }) {
  if (thumbnail) return 'image-outline';
  if (type === 'page') return 'document-outline';
  return title ? 'document-text-outline' : 'chatbox-ellipses-outline';
}

/** The card, its menu and its badge are three buttons side by side. `onOpen(screen, post)` follows two of them. */
function PostRow({ post, onOpen, onMenu }) {
  const isUploading = useSelector((state) => selectSync(state, post.accountId).activePostId === post.localId);
  const isCramped = useIsCramped();
  const badge = badgeOf(post, isUploading);
  const quietBadge = badge?.screen ? null : badge;
  const { match } = post;
  const label = labelOf(post);
  const status = chipOf(post);
  const facts = `${dateLineOf(post)} · ${countOf(post.wordCount, 'word')}`;

  return (
    <Card padded={false} testID="post-row" className="mx-4 mb-3">
      <Pressable role="button" onPress={() => onOpen('Editor', post)} className="flex-row gap-3 p-3 active:opacity-60">
        {isCramped ? null : <PostImage src={post.thumbnail} icon={iconOf(post)} className="h-[72px] w-[72px]" />}
        <View className="flex-1 justify-center gap-1.5">
          <AppText variant="strong" numberOfLines={2} className="pr-7 font-body-bold">
            {match ? <MarkedText pieces={match.label} /> : label}
          </AppText>
          {match?.passage ? (
            <AppText variant="caption" numberOfLines={2}>
              <MarkedText pieces={match.passage} />
            </AppText>
          ) : null}
          {match?.tag ? (
            <AppText variant="caption" numberOfLines={1}>
              Tagged <MarkedText pieces={match.tag} />
            </AppText>
          ) : null}
          <View className="flex-row flex-wrap gap-1.5">
            <Chip {...status} />
            {quietBadge ? <Chip label={quietBadge.label} tone={quietBadge.tone} /> : null}
          </View>
          <AppText variant="caption">{facts}</AppText>
        </View>
      </Pressable>
      <IconButton
        icon="ellipsis-vertical"
        size={18}
        tone="muted"
        label={`Actions for ${label}`}
        onPress={() => onMenu(post)}
        className="absolute right-0 top-0.5"
      />
      {badge?.screen ? <SyncBadge post={post} badge={badge} onPress={() => onOpen(badge.screen, post)} /> : null}
    </Card>
  );
}

export default memo(PostRow);
