import { createNote, readOwnPosts, readThread } from '../api/services/socialService';
import { MINUTE } from '../constants/timing';
import { socialDrafts } from '../db/socialItems';
import { UserError } from '../utils/errors';
import { clip, countOf, oneLine } from '../utils/text';
import { requireSocial } from './socialAccess';

const MOST_PAGES = 50;
// A request that was cut off can land until its five-minute identity token expires, and then takes a moment more.
const SETTLING_TIME = 6 * MINUTE;

// The service turns a note into HTML, which keeps its characters but not its spacing.
const sameWords = (a, b) => a.replace(/\s/g, '') === b.replace(/\s/g, '');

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
export async function deliver(ctx, where, text) {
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
