import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { requireAccount } from '../../commands/gates';
import { publishPost, schedulePost } from '../../commands/publish';
import { takeHashtags } from '../../content';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import { selectIsOffline } from '../../store/syncSlice';
import { timeZoneAt } from '../../utils/dates';
import { AppText, Button, DateTimeField, Notice, Sheet } from '../common';
import NewsletterOptions from '../pro/NewsletterOptions';

function remarksOn({ title, lexical }, sentLexical) {
  const { moved } = takeHashtags(lexical, sentLexical);
  const hashtags = moved.map((name) => `#${name}`).join(' ');
  return [
    !title.trim() && "It has no title. Your site's theme may show it as “(Untitled)”.",
    moved.length === 1 && `${hashtags} leaves the end of the text and becomes a tag.`,
    moved.length > 1 && `${hashtags} leave the end of the text and become tags.`,
  ].filter(Boolean);
}

export default function PublishSheet({ standing, fields, send, isBusy, onClose }) {
  const { account } = useAccount();
  const { attempt } = useAction();
  const isOffline = useSelector((state) => selectIsOffline(state, account));
  const [newsletter, setNewsletter] = useState(standing.email ? null : standing.newsletter);
  const [time, setTime] = useState(null);
  const [timeError, setTimeError] = useState(null);

  async function chooseTime() {
    const { ok } = await attempt((ctx) => requireAccount(ctx, account.id, { pro: 'Scheduling' }));
    if (!ok) return onClose();
    const isAhead = standing.status === 'scheduled' && standing.publishAt > Date.now();
    return setTime(isAhead ? new Date(standing.publishAt) : startOfHour(addHours(Date.now(), 2)));
  }

  function changeTime(next) {
    setTime(next);
    setTimeError(null);
  }

  const schedule = () =>
    send(schedulePost, { publishAt: time.getTime(), newsletter }, (_field, { message }) => setTimeError(message));

  return (
    <Sheet visible title={`Publish to ${account?.name ?? ''}`} onClose={onClose}>
      {remarksOn(fields, standing.sentLexical).map((remark) => (
        <AppText key={remark} tone="muted">
          {remark}
        </AppText>
      ))}
      {isOffline ? (
        <Notice
          icon="cloud-offline-outline"
          message="You are offline. It goes out by itself once the site can be reached."
        />
      ) : null}
      {standing.type === 'post' && !standing.email ? (
        <NewsletterOptions accountId={standing.accountId} value={newsletter} onChange={setNewsletter} />
      ) : null}
      {time ? (
        <>
          <DateTimeField
            label="Publish at"
            hint={`Time zone: ${timeZoneAt(time)}`}
            error={timeError}
            value={time}
            onChange={changeTime}
          />
          <Button label="Schedule" loading={isBusy} onPress={schedule} />
          <Button kind="ghost" label="Not on a schedule" onPress={() => setTime(null)} />
        </>
      ) : (
        <>
          <Button label="Publish now" loading={isBusy} onPress={() => send(publishPost, { newsletter })} />
          <Button kind="outlined" icon="calendar-outline" label="Schedule" onPress={chooseTime} />
        </>
      )}
    </Sheet>
  );
}
