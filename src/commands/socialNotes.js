import { createNote, readOwnPosts, readThread } from '../api/services/socialService';
import { MINUTE } from '../constants/timing';
import { accounts } from '../db/accounts';
import { saveDraftText, socialDrafts } from '../db/socialItems';
import { fieldError, UserError } from '../utils/errors';
import { clip, countOf, oneLine } from '../utils/text';
import { requireSocial } from './socialAccess';
import { requireStaff } from './staff';

export const MAX_NOTE_LENGTH = 500;

const MOST_PAGES = 50;
// A request that was cut off can land until its five-minute identity token expires, and then takes a moment more.
const SETTLING_TIME = 6 * MINUTE;

const sending = new Set();

export const noteLength = (text) => [...text.trim()].length;

// The service turns a note into HTML, which keeps its characters but not its spacing.
const sameWords = (a, b) => a.replace(/\s/g, '') === b.replace(/\s/g, '');

/** `inReplyTo` is the id of the post being answered, or '' for a note. */
export async function readNoteDraft(ctx, { accountId, inReplyTo = '' }) {
  await requireStaff(ctx, accountId);
  const draft = await socialDrafts.find(ctx.db, { accountId, inReplyTo });
  return { text: draft?.text ?? '', isUnconfirmed: Boolean(draft?.unconfirmed) };
}

export const saveNoteDraft = (ctx, { accountId, inReplyTo = '', text }) =>
  ctx.db.write((tx) => saveDraftText(tx, { accountId, inReplyTo }, text));

export async function confirmPublicPosting(ctx, { accountId }) {
  await requireStaff(ctx, accountId);
  await ctx.db.write((tx) => accounts.update(tx, { id: accountId }, { socialConfirmed: true }));
}

function checkLength(text) {
  const length = noteLength(text);
  if (!length) throw fieldError('text', 'Write something first.');
  if (length <= MAX_NOTE_LENGTH) return;
  const excess = countOf(length - MAX_NOTE_LENGTH, 'character');
  throw fieldError('text', `That is ${excess} over the limit of ${MAX_NOTE_LENGTH}.`);
}

/** The site's own replies to a post, or its notes back to one of `knownIds` (without them, just the newest). */
async function ownItems(request, inReplyTo, knownIds) {
  const own = [];
  let after;
  for (let pages = 0; pages < MOST_PAGES; pages += 1) {
    const { items, next } = await (inReplyTo ? readThread(request, inReplyTo, after) : readOwnPosts(request, after));
    own.push(...items.filter((item) => !inReplyTo || (item.details.isMine && item.inReplyTo === inReplyTo)));
    if (!next || (!inReplyTo && (!knownIds || items.some(({ id }) => knownIds.includes(id))))) break;
    after = next;
  }
  return own;
}

/** Ids and not dates tell it from the same words posted before, since the phone's clock may be wrong. */
const hasArrived = async (request, inReplyTo, { text, knownIds }) =>
  (await ownItems(request, inReplyTo, knownIds)).some(
    (item) => !knownIds.includes(item.id) && sameWords(item.text, text),
  );

/** Whether an unconfirmed send arrived. Not finding it proves nothing while it can still land, and then this rejects. */
async function settle(ctx, request, inReplyTo, attempt) {
  const wait = SETTLING_TIME - Math.abs(ctx.clock.now() - attempt.at);
  if (await hasArrived(request, inReplyTo, attempt)) return true;
  if (wait <= 0) return false;
  const minutes = countOf(Math.ceil(wait / MINUTE), 'minute');
  throw new UserError(`The last try may still arrive. So that nothing is posted twice, try again in ${minutes}.`);
}

/** The service would post a repeated request twice, so each send is recorded first and looked for before the next. */
async function deliver(ctx, where, text) {
  const { accountId, inReplyTo } = where;
  const record = (unconfirmed) => ctx.db.write((tx) => socialDrafts.update(tx, where, { unconfirmed }));
  const request = await requireSocial(ctx, accountId, { write: true });

  const earlier = (await socialDrafts.find(ctx.db, where))?.unconfirmed;
  if (earlier && (await settle(ctx, request, inReplyTo, earlier))) {
    if (sameWords(earlier.text, text)) return;
    await record(null);
    throw new UserError(`“${clip(oneLine(earlier.text), 60)}” was posted after all. Post again to add this one too.`);
  }

  const knownIds = (await ownItems(request, inReplyTo)).map(({ id }) => id);
  const attempt = { text, knownIds, at: ctx.clock.now() };
  await record(attempt);
  try {
    await createNote(request, text, inReplyTo);
  } catch (error) {
    await record(error.wasRejected ? null : { ...attempt, at: ctx.clock.now() });
    if (error.wasRejected || !(await hasArrived(request, inReplyTo, attempt).catch(() => false))) throw error;
  }
}

/** Posts a public note or reply. Rejects with the code 'confirm-public' until the writer has agreed to that. */
export async function postNote(ctx, { accountId, inReplyTo = '', text }) {
  const where = { accountId, inReplyTo };
  const key = JSON.stringify(where);
  if (sending.has(key)) throw new UserError('This is already being posted.');
  sending.add(key);
  try {
    const account = await requireStaff(ctx, accountId, { write: true });
    await saveNoteDraft(ctx, { ...where, text });
    checkLength(text);
    if (!account.socialConfirmed) throw new UserError('Confirm that this is public first.', { code: 'confirm-public' });
    await deliver(ctx, where, text.trim()).catch((error) => {
      throw error instanceof UserError ? fieldError('text', `${error.message} Your words are kept.`) : error;
    });
    await ctx.db.write(async (tx) => {
      await socialDrafts.remove(tx, { ...where, text });
      await socialDrafts.update(tx, where, { unconfirmed: null });
    });
  } finally {
    sending.delete(key);
  }
}
