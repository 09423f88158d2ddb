import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import pLimit from 'p-limit';

import { MAX_SHARED_PHOTOS, MAX_SHARED_TEXT } from '../constants/limits';
import { readSharedText } from '../content/sharedText';
import { shares } from '../db/shares';

const INBOX = 'inbox/';

// A share's files are written before its row, so the clean-up must not run in between.
const inTurn = pLimit(1);

const nameOf = ({ name }) => (name ? `“${name}”` : 'A file');

function refusalOf({ text, url, files }) {
  const length = (text?.length ?? 0) + (url?.length ?? 0);
  if (length > MAX_SHARED_TEXT) {
    return `That is ${length.toLocaleString()} characters. A share can have up to ${MAX_SHARED_TEXT.toLocaleString()}.`;
  }
  return files.length > MAX_SHARED_PHOTOS
    ? `That is ${files.length} files. Share up to ${MAX_SHARED_PHOTOS} photos at a time.`
    : null;
}

/** The other app's files may be readable only for a moment, so they are copied as they are, to be prepared later. */
async function keepPhotos(ctx, id, files) {
  const photos = [];
  const problems = [];
  for (const [index, file] of files.entries()) {
    const path = `${INBOX}${id}/${index}`;
    try {
      if (file.mime?.startsWith('image/')) {
        await ctx.files.copyIn(file.uri, path);
        photos.push({ path, name: file.name, mime: file.mime });
      } else {
        problems.push(`${nameOf(file)} is not a photo. Links, text and photos can be shared.`);
      }
    } catch {
      problems.push(`${nameOf(file)} could not be copied to this app.`);
    }
  }
  return { photos, problems };
}

async function payloadOf(ctx, id, share) {
  const refusal = refusalOf(share);
  if (refusal) return { parts: [], photos: [], problems: [refusal] };
  const { parts, problem } = readSharedText(share);
  const { photos, problems } = await keepPhotos(ctx, id, share.files);
  const told = [problem, ...problems].filter(Boolean);
  const isEmpty = !parts.length && !photos.length && !told.length;
  return {
    parts,
    photos,
    problems: isEmpty ? ['Nothing came with that share. Links, text and photos can be shared.'] : told,
  };
}

/**
 * Stores what another app shared: `{ text, url, title, files: [{ uri, name, mime }] }`. It needs no account.
 * Its id is its content, so a second delivery of a share that is still waiting adds nothing.
 */
export const receiveShare = (ctx, { text, url, title, files = [] }) =>
  inTurn(async () => {
    const content = [text?.slice(0, MAX_SHARED_TEXT), url?.slice(0, MAX_SHARED_TEXT), files.map(({ uri }) => uri)];
    const id = bytesToHex(sha256(utf8ToBytes(JSON.stringify(content)))).slice(0, 32);
    if (await shares.find(ctx.db, { id })) return;
    const payload = await payloadOf(ctx, id, { text, url, title, files });
    await ctx.db.write((tx) => shares.insert(tx, [{ id, payload, createdAt: ctx.clock.now() }]));
  });

export const readShares = ({ db }) => shares.list(db);

/** Deletes the files of shares that are no longer waiting. */
export const cleanUpInbox = (ctx) =>
  inTurn(async () => {
    const kept = new Set((await shares.list(ctx.db)).flatMap(({ payload }) => payload.photos.map(({ path }) => path)));
    for (const path of await ctx.files.list())
      if (path.startsWith(INBOX) && !kept.has(path)) await ctx.files.remove(path);
  });

export async function discardShare(ctx, { shareId }) {
  await ctx.db.write((tx) => shares.remove(tx, { id: shareId }));
  await cleanUpInbox(ctx);
}
