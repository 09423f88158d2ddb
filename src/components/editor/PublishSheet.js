import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { requireAccount } from '../../commands/gates';
import { scheduleProblem } from '../../commands/postRules';
import { publishPost, schedulePost } from '../../commands/publish';
import { takeHashtags } from '../../content';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import { movedHashtagsRemark } from '../../hooks/useSendPost';
import { selectIsOffline } from '../../store/syncSlice';
import { systemClock } from '../../utils/clock';
import { timeZoneAt } from '../../utils/dates';
import { AppText, Button, DateTimeField, Notice, Sheet } from '../common';
import NewsletterOptions from '../pro/NewsletterOptions';

function remarksOn({ title, lexical }, sentLexical, keepsMailing) {
  const { moved } = takeHashtags(lexical, sentLexical);
  return [
    !title.trim() && "It has no title. Your site's theme may show it as “(Untitled)”.",
    moved.length > 0 && movedHashtagsRemark(moved),
    keepsMailing && 'If it was scheduled on the site with a newsletter, that e-mail goes out with it.',
  ].filter(Boolean);
}

export default function PublishSheet({ standing, fields, send, isBusy, onClose }) {
  const { account } = useAccount();
  const { attempt } = useAction();
  const isOffline = useSelector((state) => selectIsOffline(state, account));
  const [chosen, setNewsletter] = useState(undefined);
  const [time, setTime] = useState(() =>
    standing.status === 'scheduled' && standing.publishAt > Date.now() ? new Date(standing.publishAt) : null,
  );
  const [timeError, setTimeError] = useState(null);
  const onPost = standing.email ? null : standing.newsletter;
  const newsletter = chosen === undefined ? onPost : chosen;
  const mailing = { newsletter, keepsMailing: chosen === undefined && standing.isMailingUnknown };

  async function chooseTime() {
    const { ok } = await attempt((ctx) => requireAccount(ctx, account.id, { pro: 'Scheduling' }));
    if (ok) setTime(startOfHour(addHours(Date.now(), 2)));
    else onClose();
  }

  function changeTime(next) {
    setTime(next);
    setTimeError(null);
  }

  function schedule() {
    const publishAt = time.getTime();
    // Checked here too, so that it comes before the question about the e-mail.
    const problem = scheduleProblem(publishAt, systemClock.now());
    setTimeError(problem);
    if (!problem) send(schedulePost, { publishAt, ...mailing }, (_field, { message }) => setTimeError(message));
  }

  return (
    <Sheet visible title={`Publish to ${account?.name ?? ''}`} onClose={onClose}>
      {remarksOn(fields, standing.sentLexical, mailing.keepsMailing).map((remark) => (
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
          <Button kind="ghost" label="Do not schedule" onPress={() => setTime(null)} />
        </>
      ) : (
        <>
          <Button label="Publish now" loading={isBusy} onPress={() => send(publishPost, mailing)} />
          <Button kind="outlined" icon="calendar-outline" label="Schedule" onPress={chooseTime} />
        </>
      )}
    </Sheet>
  );
}
