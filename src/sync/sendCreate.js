import { createDraft, findMarked } from '../api/services/postService';
import { effectivePatch } from '../content/patch';
import { BLANK_FIELDS } from '../content/postFields';
import { queuedVersion } from '../content/postRecord';
import { markers } from '../db/markers';
import { queueSpareDraftCleanup } from '../db/outbox';
import { changeRecord } from '../db/records';
import { sendRecorded, withEntry } from './journal';
import { markerFor, wasEditedOnSite } from './marker';
import { prepareWrite } from './prepareWrite';
import { rebase, receive, surroundingsOf } from './receive';
import { automaticSlugText } from './slug';
import { tagsToSend } from './tags';

function planCreate(record, siteTags, staffUser) {
  const wanted = queuedVersion(record);
  const { tags, ...changes } = effectivePatch(BLANK_FIELDS, record.write.patch);
  const slugSource = wanted.slug ? '' : automaticSlugText(wanted, record.createdAt);
  const values = {
    ...(staffUser && { authors: [{ id: staffUser.id }] }),
    ...changes,
    ...(tags && { tags: tagsToSend([], tags, siteTags) }),
    title: wanted.title,
    lexical: wanted.lexical,
    slug: wanted.slug || slugSource,
    footer: markerFor(record.uuid),
  };
  return { after: null, values, slugSource, askedSlug: record.write.patch.slug };
}

/** Someone has worked on our draft, so it is compared with what we sent, as any other change on the site is. */
function adoptEdited(record, draft, surroundings) {
  const { tags: _tags, slug: _slug, ...sent } = record.journal.at(-1)?.values ?? {};
  const asCreated = { ...draft, ...sent, status: 'draft', publishedAt: null, updatedAt: draft.createdAt };
  return receive({ ...rebase(record, asCreated), journal: record.journal }, draft, surroundings);
}

/** Takes one of the drafts that carry the marker as the post; the op goes on as an update. */
async function adopt(ctx, site, { localId, uuid, accountId }, drafts) {
  const edited = drafts.find(wasEditedOnSite);
  const draft = edited ?? drafts[0];
  site.noteSeen(draft);
  await changeRecord(ctx.db, localId, async (record, tx) => {
    if (drafts.length > 1) await queueSpareDraftCleanup(tx, accountId, uuid);
    if (record.uuid !== uuid) return record;
    return edited ? adoptEdited(record, draft, surroundingsOf(ctx, site.account, localId)) : rebase(record, draft);
  });
}

/** Makes sure that the site has exactly one private draft for the post. Going public is always a later update. */
export async function sendCreate(ctx, site, queued) {
  const { localId, accountId, type, uuid } = queued;
  const look = () => findMarked(site.client, type, uuid);

  // Before a first create this finds nothing, but shows that Ghost is there before anything is at stake.
  const earlier = await look();
  if (earlier.length) return adopt(ctx, site, queued, earlier);

  const { siteTags, covers } = await prepareWrite(ctx, site, queued, []);
  let recorded;
  await changeRecord(ctx.db, localId, async (record, tx) => {
    if (!covers(record)) return record;
    await markers.insert(tx, [{ uuid, accountId, postLocalId: localId, type }], 'IGNORE');
    recorded = withEntry(record, planCreate(record, siteTags, site.account.staffUser));
    return recorded.record;
  });
  if (!recorded) return undefined;

  const send = () => createDraft(site.client, type, recorded.stored.values);
  const created = await sendRecorded(ctx.db, localId, recorded, send);
  const drafts = queued.journal.length ? await look() : [];
  return adopt(ctx, site, queued, drafts.length ? drafts : [created]);
}
