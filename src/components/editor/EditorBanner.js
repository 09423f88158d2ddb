import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { readOnlyNotice } from '../../commands/gates';
import { dismissNotice } from '../../commands/outbox';
import { discardChanges } from '../../commands/saveEdits';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import { selectIsOffline } from '../../store/syncSlice';
import { dateAndTime } from '../../utils/dates';
import { countOf } from '../../utils/text';
import { Banner } from '../common';

const discardQuestion = (isQueued) => ({
  title: 'Discard your changes?',
  message: `The post goes back to what ${isQueued ? 'is waiting to upload' : 'the site has'}. Your edits stay in History.`,
  choices: [
    { id: 'discard', label: 'Discard changes', kind: 'danger' },
    { id: 'keep', label: 'Keep editing', kind: 'outlined' },
  ],
});

function mailingBanner({ status, count, error }) {
  if (status === 'failed')
    return { tone: 'danger', icon: 'mail-outline', message: `The e-mail failed. ${error ?? ''}`.trim() };
  const message =
    status === 'submitted' ? `E-mailed to ${countOf(count ?? 0, 'subscriber')}` : 'The e-mail is being sent';
  return { tone: 'info', icon: 'mail-outline', message };
}

/** At most one line above the page: whatever about this post matters most. */
export default function EditorBanner({ standing, saveError, readOnly, onSave, onReschedule }) {
  const navigation = useNavigation();
  const { account } = useAccount();
  const { attempt } = useAction();
  const { ask } = useFeedback();
  const isOffline = useSelector((state) => selectIsOffline(state, account));
  const { localId, failure, notice, status, siteStatus, syncState, hasEdits, isQueued, email, publishAt } = standing;
  // The next screen shows and acts on what is stored.
  const open = (screen, params) => async () => (await onSave()) && navigation.navigate(screen, params);
  const discard = async () =>
    (await ask(discardQuestion(isQueued))) === 'discard' && attempt(discardChanges, { localId });
  const scheduledFor = () => `Scheduled for ${dateAndTime(publishAt)}${standing.newsletter ? ', with its e-mail' : ''}`;

  const banner = [
    saveError && {
      tone: 'danger',
      message: `${saveError} Your text is still here.`,
      actionLabel: 'Try again',
      onPress: onSave,
    },
    readOnly && {
      icon: 'lock-closed-outline',
      message: readOnlyNotice(`This ${standing.type}`),
      onPress: () => navigation.navigate('Upgrade'),
    },
    syncState === 'conflict' && {
      tone: 'danger',
      message: 'This post was changed on the site too',
      actionLabel: 'Resolve',
      onPress: open('Conflict', { localId }),
    },
    failure?.kind === 'lateSchedule' && { tone: 'danger', message: failure.message, onPress: onReschedule },
    failure && {
      tone: 'danger',
      message: `Not sent. ${failure.message}`,
      onPress: open('Outbox'),
    },
    standing.isGone && { message: notice },
    notice && { message: notice, actionLabel: 'Dismiss', onPress: () => attempt(dismissNotice, { localId }) },
    hasEdits &&
      siteStatus &&
      siteStatus !== 'draft' && {
        icon: 'create-outline',
        message: 'Edits not published',
        actionLabel: 'Discard changes',
        onPress: discard,
      },
    isOffline && { icon: 'cloud-offline-outline', message: 'Offline — changes saved' },
    isQueued && {
      tone: 'info',
      icon: 'cloud-upload-outline',
      message: 'Waiting to upload',
      onPress: open('Outbox'),
    },
    status === 'scheduled' && {
      tone: 'info',
      icon: 'calendar-outline',
      message: scheduledFor(),
      actionLabel: 'Change',
      onPress: onReschedule,
    },
    email && mailingBanner(email),
  ].find(Boolean);

  return banner ? <Banner {...banner} /> : null;
}
