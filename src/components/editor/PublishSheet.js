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
import useFeedback from '../../hooks/useFeedback';
import { movedHashtagsRemark } from '../../hooks/useSendPost';
import { selectIsOffline } from '../../store/syncSlice';
import { systemClock } from '../../utils/clock';
import { timeZoneAt } from '../../utils/dates';
import { AppText, Button, DateTimeField, Notice, Sheet } from '../common';
import NewsletterOptions from '../pro/NewsletterOptions';

const UNKNOWN_MAILING = 'If it was scheduled on the site with a newsletter, that e-mail goes out with it.';

const MAY_MAIL = {
  title: 'Publish now?',
  message: `${UNKNOWN_MAILING} An e-mail cannot be taken back.`,
  choices: [
    { id: 'publish', label: 'Publish', kind: 'filled' },
    { id: 'cancel', label: 'Cancel', kind: 'outlined' },
  ],
};

function remarksOn({ title, lexical }, { sentLexical, isMailingUnknown }) {
  const { moved } = takeHashtags(lexical, sentLexical);
  return [
    !title.trim() && "It has no title. Your site's theme may show it as “(Untitled)”.",
    moved.length > 0 && movedHashtagsRemark(moved),
    isMailingUnknown && UNKNOWN_MAILING,
  ].filter(Boolean);
}

export default function PublishSheet({ standing, fields, send, isBusy, onClose }) {
  const { account } = useAccount();
  const { attempt } = useAction();
  const { ask } = useFeedback();
  const isOffline = useSelector((state) => selectIsOffline(state, account));
  const [chosen, setNewsletter] = useState(undefined);
  const [time, setTime] = useState(() =>
    standing.status === 'scheduled' && standing.publishAt > Date.now() ? new Date(standing.publishAt) : null,
  );
  const [timeError, setTimeError] = useState(null);
  const onPost = standing.email ? null : standing.newsletter;
  const newsletter = chosen === undefined ? onPost : chosen;
  const mailing = { newsletter, keepsMailing: chosen === undefined && standing.keepsMailing };
  const canChooseMailing = standing.type === 'post' && !standing.email && !standing.isMailingUnknown;

  async function publishNow() {
    if (!standing.isMailingUnknown || (await ask(MAY_MAIL)) === 'publish') send(publishPost, mailing);
  }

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
      {remarksOn(fields, standing).map((remark) => (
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
      {canChooseMailing ? (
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
          <Button label="Publish now" loading={isBusy} onPress={publishNow} />
          <Button kind="outlined" icon="calendar-outline" label="Schedule" onPress={chooseTime} />
        </>
      )}
    </Sheet>
  );
}
