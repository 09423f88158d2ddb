import { readFileSync } from 'node:fs';

import { keepMine, takeSites } from '../../src/commands/conflicts';
import { deletePost, undoDelete } from '../../src/commands/deletePost';
import { addImages } from '../../src/commands/images';
import { holdPost } from '../../src/commands/openEditors';
import { readPost, takeWhatWasSetAside } from '../../src/commands/openPost';
import { cancelQueued } from '../../src/commands/outbox';
import { publishPost, schedulePost, sendPost, unpublishPost } from '../../src/commands/publish';
import { createDraft, saveEdits } from '../../src/commands/saveEdits';
import { MINUTE } from '../../src/constants/timing';
import { appendBlocks, assetSrc, bodyFrom, imageNode, paragraphsFrom } from '../../src/content';
import { applyPatch } from '../../src/content/patch';
import { isLive } from '../../src/content/postFields';
import { UserError } from '../../src/utils/errors';
import { KILLED } from './phone';

// Padded, because the test double makes a photo smaller by cutting its end off, and Ghost must still be able to read it.
const JPEG = readFileSync('tests/fixtures/sideways-with-gps.jpg');
const PHOTO = Buffer.concat([JPEG], 4 * JPEG.length);

/** The person with the phone. Each action does what the screens would, and notes in the story what was asked for. */
export function createWriter({ world, phone, accountId, newWord, newsletter }) {
  /** Null when the app was killed, which leaves it unknown whether the command took effect, or when it refused. */
  async function run(story, command, args) {
    try {
      const result = await phone.run(command, { localId: story.localId, ...args });
      if (result === KILLED) story.isUncertain = true;
      return result === KILLED ? null : { result };
    } catch (error) {
      if (error instanceof UserError) return null;
      throw error;
    }
  }

  async function visiblePost(story) {
    if (!story.isStarted) {
      story.isStarted = true;
      const fields = {
        title: story.token,
        lexical: bodyFrom(paragraphsFrom(story.token)),
        featureImage: 'https://pictures.example/a.jpg',
      };
      await run(story, createDraft, { accountId, fields });
    }
    const post = phone.life.isDead ? null : (await run(story, readPost))?.result;
    // A refused delete brings the post back, though an earlier attempt may still land.
    if (post?.notice?.includes('was not deleted')) story.isUncertain = true;
    return post && !post.isDeleted ? post : null;
  }

  async function close(story) {
    if (!story.editor) return;
    story.editor.release();
    story.editor = null;
    if (!phone.life.isDead) await run(story, takeWhatWasSetAside);
  }

  async function patchFor(story, fields, field, word) {
    if (field === 'image') {
      const added = await run(story, addImages, { accountId, sources: [phone.ctx.photos.offer({ bytes: PHOTO })] });
      const images = added?.result.images.map(({ id }) => imageNode({ src: assetSrc(id), alt: word })) ?? [];
      return { lexical: appendBlocks(fields.lexical, images) };
    }
    return {
      body: { lexical: appendBlocks(fields.lexical, paragraphsFrom(word)) },
      title: { title: `${story.token} ${word}` },
      excerpt: { customExcerpt: word },
      alt: { featureImageAlt: word },
      tag: { tags: [{ name: `tag-${fields.tags.length}`, on: true }] },
      untag: { tags: fields.tags.slice(-1).map(({ name }) => ({ name, on: false })) },
    }[field];
  }

  async function tap(story, post, command, args, status) {
    if (status && status !== 'draft') story.mayGoPublic = true;
    if (args?.newsletter) story.mayBeMailed = true;
    const withEdits = command !== unpublishPost;
    if (withEdits) story.untappedWords = [];
    else story.expectedFields = null;
    if (await run(story, command, args)) {
      if (withEdits) story.savedVersions.push(post.fields);
      if (withEdits) story.expectedFields = post.fields;
      if (status) story.expectedStatus = status;
    }
    await close(story);
  }

  const onPost = (act) => async (story, options) => {
    const post = await visiblePost(story);
    if (post) await act(story, post, options);
  };

  const actions = {
    close,
    async typeAndSave(story, options) {
      await actions.type(story, options);
      await actions.save(story);
    },
    open: onPost(async (story) => {
      if (story.editor) return close(story);
      const release = holdPost(phone.ctx, story.localId, { flush: async () => true });
      const fields = (await run(story, readPost))?.result?.fields;
      story.editor = { release, fields };
      return fields ? undefined : close(story);
    }),
    type: onPost(async (story, _post, { field }) => {
      const wasOpen = Boolean(story.editor);
      story.editor ??= { release: holdPost(phone.ctx, story.localId, { flush: async () => true }) };
      story.editor.fields ??= (await run(story, readPost))?.result?.fields;
      const word = newWord();
      const patch = story.editor.fields && (await patchFor(story, story.editor.fields, field, word));
      if (patch && !phone.life.isDead && (await run(story, saveEdits, { patch }))) {
        story.editor.fields = applyPatch(story.editor.fields, patch);
        story.untappedWords.push(word);
        if (field === 'body') story.typedWords.push(word);
      }
      if (!wasOpen) await close(story);
    }),
    save: onPost((story, post) => tap(story, post, sendPost)),
    publish: onPost((story, post, { mail }) =>
      isLive(post.status)
        ? tap(story, post, sendPost)
        : tap(story, post, publishPost, { newsletter: mail ? newsletter : null }, 'published'),
    ),
    schedule: onPost((story, post, { mail }) => {
      const args = { publishAt: phone.ctx.clock.now() + 3 * MINUTE, newsletter: mail ? newsletter : null };
      return isLive(post.status) || tap(story, post, schedulePost, args, 'scheduled');
    }),
    unpublish: onPost(
      (story, post) => post.siteStatus && post.status !== 'draft' && tap(story, post, unpublishPost, {}, 'draft'),
    ),
    cancel: onPost(async (story, post) => {
      if (!post.isQueued) return;
      Object.assign(story, { expectedFields: null, expectedStatus: null });
      await run(story, cancelQueued);
    }),
    resolve: onPost(async (story, post, options) => {
      if (post.syncState !== 'conflict') return;
      await close(story);
      Object.assign(story, { expectedFields: null, expectedStatus: null });
      if (options.keepMine) story.untappedWords = [];
      if (!phone.life.isDead) await run(story, options.keepMine ? keepMine : takeSites);
    }),
    remove: onPost(async (story, _post, { undoAfterSteps }) => {
      story.isDeleted = true;
      await run(story, deletePost);
      await close(story);
      if (undoAfterSteps === null) return;
      await world.steps(undoAfterSteps);
      if (!phone.life.isDead && (await run(story, undoDelete))) story.isDeleted = false;
    }),
  };
  return actions;
}
