import { dequal } from 'dequal';

import { updatePost } from '../api/services/postService';
import { unsentPart } from '../content/patch';
import { isLive } from '../content/postFields';
import { latestSiteVersion } from '../content/postRecord';
import { changeRecord } from '../db/records';
import { sendRecorded, withEntry } from './journal';
import { lateScheduleError } from './planStatus';
import { planUpdate } from './planUpdate';
import { prepareWrite } from './prepareWrite';
import {
  carriesWork,
  leavesTextAlone,
  NOTICES,
  rebase,
  reconsiderIncoming,
  surroundingsOf,
  withEdits,
} from './receive';
import { readLatest } from './refreshPost';

function unmetNotice({ write: { intent }, base }) {
  if (!intent || !isLive(base.status)) return null;
  // Ghost's scheduler may run a moment early or late, so only a clearly earlier date means that it was overtaken.
  if (intent.status === 'scheduled' && Date.parse(base.publishedAt) < intent.publishAt - 5000)
    return NOTICES.alreadyLive;
  return intent.newsletter && !base.newsletter && !base.email ? NOTICES.notMailed : null;
}

const isHeldByClash = ({ incoming, write }) => Boolean(incoming) && !leavesTextAlone(write);

const finished = (record) =>
  withEdits({ ...record, write: null, notice: unmetNotice(record) ?? record.notice }, record.edits);

/** After a 200, only what that request carried counts as sent: a later tap stays queued. */
function settled(record, reply, { patch, intent, isBesideClash }, surroundings) {
  const { base, incoming } = record;
  // A reply that holds someone else's text, which clashed before the write, stays set aside.
  const staysAside = isBesideClash && Boolean(incoming);
  const rebased = staysAside || reply.updatedAt < base.updatedAt ? record : rebase(record, reply);
  const write = rebased.write && {
    ...rebased.write,
    patch: unsentPart(rebased.write.patch, patch),
    intent: dequal(rebased.write.intent, intent) ? null : rebased.write.intent,
  };
  const isNewer = incoming?.gone || incoming?.updatedAt > reply.updatedAt;
  const next = {
    ...rebased,
    journal: staysAside ? rebased.journal : [],
    write: carriesWork(write) ? write : null,
    incoming: isNewer ? incoming : staysAside ? reply : null,
  };
  return reconsiderIncoming(withEdits(next, next.edits), surroundings);
}

function send(site, { type, base }, { request, options }) {
  return updatePost(site.client, type, base.id, request, options).catch((error) => {
    throw /Date must be at least/.test(error.message)
      ? Object.assign(lateScheduleError(), { wasRejected: true })
      : error;
  });
}

/**
 * One round of an update: read the post, compare, then write what is still missing. No write is ever repeated blindly.
 * Resolves with the record once its op is complete, and with nothing when the op needs another round or a person.
 */
export async function sendUpdate(ctx, site, queued) {
  const { localId } = queued;
  const { version, storedBody, applyTo } = await readLatest(ctx, site, queued);
  const read = await changeRecord(ctx.db, localId, (stored) => {
    const record = applyTo(stored);
    return record?.write && isHeldByClash(record)
      ? { ...record, write: { ...record.write, state: 'conflict' } }
      : record;
  });
  if (!version || read?.write?.state !== 'waiting') return undefined;

  // Within the same second a write would not move updated_at, and an older request could still land after it.
  const wait = site.timeUntilWritable(version);
  if (wait > 0) return ctx.clock.sleep(wait);

  const { siteTags, covers } = await prepareWrite(ctx, site, read, version.tags);
  let plan;
  let recorded;
  const planned = await changeRecord(ctx.db, localId, (record) => {
    const base = latestSiteVersion(record);
    const isAsRead = base?.updatedAt === version.updatedAt && dequal(base.tags, version.tags);
    if (!covers(record) || isHeldByClash(record) || !isAsRead) return record;
    plan = planUpdate(
      { ...record, base },
      { siteTags, storedBody, siteUrl: site.account.siteUrl, now: ctx.clock.now() },
    );
    if (!plan) return reconsiderIncoming(finished(record), surroundingsOf(ctx, site.account, localId));
    recorded = withEntry(record, plan.entry);
    return recorded.record;
  });
  if (!plan) return plan === null ? planned : undefined;

  let reply;
  try {
    reply = await sendRecorded(ctx.db, localId, recorded, () => send(site, planned, plan));
  } catch (error) {
    // The next round's read tells what changed, or that the post is gone.
    if (error.kind === 'collision' || error.kind === 'notFound') return undefined;
    throw error;
  }
  site.noteSeen(reply);
  const done = await changeRecord(ctx.db, localId, (record) =>
    record.base?.id === reply.id
      ? settled(
          record,
          reply,
          { ...plan.delivers, isBesideClash: Boolean(planned.incoming) },
          surroundingsOf(ctx, site.account, localId),
        )
      : record,
  );
  return done?.base && !done.write ? done : undefined;
}
