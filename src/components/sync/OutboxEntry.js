import { useNavigation } from '@react-navigation/native';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { View } from 'react-native';

import { undoDelete } from '../../commands/deletePost';
import { retryNow } from '../../commands/outbox';
import { labelOf } from '../../content/postFields';
import useAction from '../../hooks/useAction';
import usePostActions from '../../hooks/usePostActions';
import { dateAndTime } from '../../utils/dates';
import { countOf } from '../../utils/text';
import { AppText, Button, Card, Chip, ProgressBar } from '../common';

function taskOf({ kind, postLocalId, intent, hasChanges, imagesLeft }) {
  if (kind === 'delete')
    return postLocalId ? 'Delete from the site' : 'Remove a spare private draft left by a slow upload';
  if (!intent && !hasChanges) return 'Confirm with the site that nothing else went out';
  const tasks = {
    published: 'Publish',
    draft: 'Take back to draft',
    scheduled: intent?.publishAt && `Schedule for ${dateAndTime(intent.publishAt)}`,
  };
  const mailing = intent?.newsletter ? ` and send as ${intent.newsletter.name}` : '';
  const images = imagesLeft ? `, after ${countOf(imagesLeft, 'image')}` : '';
  return `${intent ? tasks[intent.status] : 'Save to the site'}${mailing}${images}`;
}

function stateOf({ blocker }, { isActive, needsReconnect, now }) {
  if (blocker.state === 'conflict')
    return { tone: 'danger', label: 'Conflict', reason: 'It was changed on the site too.' };
  if (blocker.state === 'failed') return { tone: 'danger', label: 'Failed', reason: blocker.lastError };
  if (isActive) return { tone: 'info', label: 'Uploading' };
  const waiting = { tone: 'warning', label: 'Waiting to upload' };
  if (needsReconnect) return { ...waiting, reason: 'It goes out once you reconnect.' };
  const next = blocker.nextAttemptAt > now ? `in ${formatDistanceStrict(blocker.nextAttemptAt, now)}` : 'in a moment';
  return { ...waiting, reason: `${blocker.lastError ?? ''} Next try ${next}.`.trim() };
}

export default function OutboxEntry({ entry, sync, needsReconnect, now }) {
  const navigation = useNavigation();
  const { attempt } = useAction();
  const { cancel } = usePostActions();
  const { postLocalId: localId, kind, intent, blocker } = entry;
  const isActive = localId ? sync.activePostId === localId : sync.activeOpId === entry.id;
  const { tone, label, reason } = stateOf(entry, { isActive, needsReconnect, now });
  const isDelete = kind === 'delete';
  const canCancel = localId && (isDelete ? !intent.sent : intent || entry.hasChanges);
  // Asked to pop to a screen that is only preloaded, the router does nothing.
  const isBelow = (screen) => navigation.getState().routes.some(({ name }) => name === screen);
  const open = (screen) => () => navigation.navigate(screen, { localId }, { pop: isBelow(screen) });

  return (
    <Card className="gap-2">
      <AppText variant="subheading" numberOfLines={2}>
        {localId ? labelOf(entry) : 'Tidying up'}
      </AppText>
      <Chip tone={tone} label={label} className="self-start" />
      <AppText>{taskOf(entry)}</AppText>
      {reason ? <AppText variant="caption">{reason}</AppText> : null}
      {isActive && sync.progress !== null ? (
        <ProgressBar value={sync.progress} label={`Uploading ${blocker.imageName ?? 'an image'}`} />
      ) : null}
      <View className="flex-row flex-wrap gap-2 pt-1">
        {blocker.state === 'conflict' ? (
          <Button compact label="Resolve" onPress={open('Conflict')} />
        ) : (
          <Button
            compact
            label="Retry now"
            disabled={needsReconnect}
            onPress={() => attempt(retryNow, { localId, opId: entry.id })}
          />
        )}
        {localId && !isDelete ? <Button compact kind="outlined" label="Edit" onPress={open('Editor')} /> : null}
        {canCancel ? (
          <Button
            compact
            kind="danger"
            label="Cancel"
            onPress={() => (isDelete ? attempt(undoDelete, { localId }) : cancel({ localId }))}
          />
        ) : null}
      </View>
    </Card>
  );
}
