import { UserError } from '../utils/errors';

// `ctx.openPosts` maps a post to the editors that have it open. Each has `flush()`, which resolves with whether it saved.

/** While an editor holds a post, a change to its text on the site is set aside. Gives the function that lets go. */
export function holdPost({ openPosts }, localId, editor) {
  openPosts.set(localId, [...(openPosts.get(localId) ?? []), editor]);
  return () => {
    const others = openPosts.get(localId)?.filter((each) => each !== editor) ?? [];
    if (others.length) openPosts.set(localId, others);
    else openPosts.delete(localId);
  };
}

/** Resolves with whether every editor of the post has saved. */
export const flushEditors = async ({ openPosts }, localId) =>
  (await Promise.all((openPosts.get(localId) ?? []).map((editor) => editor.flush()))).every(Boolean);

/** Runs `work`, which changes a post's stored text. An editor that has the post open saves before and reloads after. */
export async function whileReplacingText(ctx, localId, work) {
  if (!(await flushEditors(ctx, localId)))
    throw new UserError('The open post could not be saved, so it was left as it is.');
  const result = await work();
  ctx.events.emit('replaced', localId);
  return result;
}
