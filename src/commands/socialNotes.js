import { accounts } from '../db/accounts';
import { saveDraftText, socialDrafts } from '../db/socialItems';
import { fieldError, UserError } from '../utils/errors';
import { countOf } from '../utils/text';
import { requireStaff } from './gates';
import { deliver } from './socialDelivery';

export const MAX_NOTE_LENGTH = 500;

const sending = new Set();

export const noteLength = (text) => [...text.trim()].length;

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
