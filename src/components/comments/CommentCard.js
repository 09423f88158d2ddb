import { View } from 'react-native';

import { moderateComment } from '../../commands/comments';
import { htmlToText } from '../../content';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import { dateAndTime } from '../../utils/dates';
import { countOf } from '../../utils/text';
import { AppText, Button, Card, Chip } from '../common';

const DONE = { approve: 'Comment approved', hide: 'Comment hidden', delete: 'Comment deleted' };

const authorOf = ({ member }) => (member ? member.name || member.email || 'A member' : 'Deleted member');

export default function CommentCard({ accountId, comment }) {
  const { attempt, isBusy } = useAction();
  const { ask, toast } = useFeedback();
  const isHidden = comment.status === 'hidden';
  const reports = comment.count?.reports;
  const place = comment.post?.title && `${comment.parent_id ? 'Reply on' : 'On'} “${comment.post.title}”`;

  async function moderate(action) {
    const { ok } = await attempt(moderateComment, { accountId, comment, action });
    if (ok) toast({ message: DONE[action] });
  }

  async function confirmDelete() {
    const choice = await ask({
      title: 'Delete this comment?',
      message: `The comment by ${authorOf(comment)} leaves the site and this list. Replies to it stay.`,
      choices: [
        { id: 'delete', label: 'Delete comment', kind: 'danger' },
        { id: 'cancel', label: 'Cancel', kind: 'outlined' },
      ],
    });
    if (choice === 'delete') await moderate('delete');
  }

  return (
    <Card testID="comment" role="group" aria-label={`Comment by ${authorOf(comment)}`} className="gap-2">
      <View>
        <AppText variant="strong" numberOfLines={1}>
          {authorOf(comment)}
        </AppText>
        {place ? <AppText variant="caption">{place}</AppText> : null}
        <AppText variant="caption">{dateAndTime(comment.created_at)}</AppText>
      </View>
      {isHidden || reports ? (
        <View className="flex-row flex-wrap gap-2">
          {isHidden ? <Chip label="Hidden" tone="warning" /> : null}
          {reports ? <Chip label={countOf(reports, 'report')} tone="danger" /> : null}
        </View>
      ) : null}
      <AppText selectable>{htmlToText(comment.html)}</AppText>
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button
          compact
          kind="outlined"
          label={isHidden ? 'Approve' : 'Hide'}
          disabled={isBusy}
          onPress={() => moderate(isHidden ? 'approve' : 'hide')}
        />
        <Button compact kind="danger" label="Delete" disabled={isBusy} onPress={confirmDelete} />
      </View>
    </Card>
  );
}
