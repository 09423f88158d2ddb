import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';

import { labelOf } from '../../content/postFields';
import { selectSync } from '../../store/syncSlice';
import { AppText, Icon, ProgressBar } from '../common';
import { TONES } from '../common/tones';

/** The strip along the foot of a row whose post is in the outbox. */
export default function SyncBadge({ post, badge, onPress }) {
  const progress = useSelector((state) => {
    const sync = selectSync(state, post.accountId);
    return sync.activePostId === post.localId ? sync.progress : null;
  });
  const { fill, text } = TONES[badge.tone];

  return (
    <Pressable
      role="button"
      aria-label={badge.label}
      accessibilityHint={labelOf(post)}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-2 rounded-b-2xl px-3 active:opacity-70 ${fill}`}
    >
      <Icon name={badge.icon} size={16} tone={text} />
      <AppText variant="label" tone={text} className="shrink">
        {badge.label}
      </AppText>
      <View className="flex-1 px-1">
        {progress === null ? null : <ProgressBar value={progress} label="Image upload" />}
      </View>
      <Icon name="chevron-forward" size={16} tone={text} />
    </Pressable>
  );
}
