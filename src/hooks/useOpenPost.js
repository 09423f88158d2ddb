import { dequal } from 'dequal';
import { useLayoutEffect, useState } from 'react';

import { flushEditors, holdPost } from '../commands/openEditors';
import { fetchLatest, newPost, readPost, takeWhatWasSetAside } from '../commands/openPost';
import { createWorkingCopy } from '../commands/workingCopy';
import { patchBetween } from '../content/patch';
import { events, getRuntime } from '../runtime';
import { isEmpty, without } from '../utils/collections';

// Asking the site can wait until the page has had the processor to itself.
const REFRESH_DELAY = 600;

function follow(ctx, { localId: askedId, accountId, type }, setOpened) {
  const blank = askedId ? null : newPost(ctx, { accountId, type });
  const localId = askedId ?? blank.localId;
  let copy = null;
  let edition = 0;
  let isClosed = false;
  // Held before it is read, so that no pull can slip a newer text in under the one that is shown.
  const release = holdPost(ctx, localId, { flush: async () => (copy ? copy.flush() : true) });

  const isHere = (post) => post?.accountId === accountId && !post.isDeleted;

  function show(post) {
    if (isClosed) return;
    copy = isHere(post) ? createWorkingCopy(ctx, post) : null;
    setOpened(copy ? { post, copy, edition } : { isMissing: true });
    edition += 1;
  }

  async function pickUpNewer(post) {
    const shown = copy;
    const latest = await fetchLatest(ctx, { localId }).catch(() => null);
    if (!latest || isClosed || copy !== shown || shown.getState().isTouched) return;
    const accepted = latest.accept();
    // Authors are not in listings, so they are news on most first openings; the page need not reload for that.
    if (!isEmpty(without(patchBetween(post.fields, latest.fields), 'authors')))
      show({ ...post, fields: latest.fields });
    await accepted;
  }

  async function load() {
    try {
      // Text that could not be saved stays on screen.
      if (!(await flushEditors(ctx, localId)) && copy?.getState().saveError) return null;
      const post = await readPost(ctx, { localId });
      if (!isHere(post) || !dequal(post.fields, copy?.getState().fields)) show(post);
      return post;
    } catch (error) {
      setOpened({ error });
      return null;
    }
  }

  let cancelRefresh;
  if (blank) show(blank);
  else {
    load().then((post) => {
      if (copy && !isClosed)
        cancelRefresh = ctx.clock.schedule(() => pickUpNewer(post).catch(ctx.reportError), REFRESH_DELAY);
    });
  }
  const onReplaced = (replacedId) => replacedId === localId && load();
  events.on('replaced', onReplaced);

  return async () => {
    isClosed = true;
    cancelRefresh?.();
    events.off('replaced', onReplaced);
    await copy?.flushNow();
    release();
    // Another editor, lower in the stack, may be showing this post as it was.
    events.emit('replaced', localId);
    await takeWhatWasSetAside(ctx, { localId }).catch(ctx.reportError);
  };
}

/**
 * Opens a stored post, or a new one when there is no `localId`: `{ post, copy, edition }`, `{ isMissing }` or `{ error }`.
 * `edition` changes whenever the text is replaced from outside the editor. Unmounting saves.
 * Nothing is opened until `isWanted`.
 */
export default function useOpenPost({ localId, accountId, type, isWanted }) {
  const [opened, setOpened] = useState({ edition: 0 });

  // Not a passive effect, which would hold the read back until the empty screen had been painted.
  useLayoutEffect(() => {
    if (!isWanted) return undefined;
    const following = getRuntime().then((ctx) => follow(ctx, { localId, accountId, type }, setOpened));
    return () => void following.then((close) => close());
  }, [localId, accountId, type, isWanted]);

  return opened;
}
