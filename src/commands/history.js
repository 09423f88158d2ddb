import { patchBetween } from '../content/patch';
import { currentVersion } from '../content/postRecord';
import { loadRecord } from '../db/records';
import { addVersion, listVersions, versions } from '../db/versions';
import { changePost } from './changePost';
import { edited } from './saveEdits';

export const readHistory = ({ db }, { localId }) => listVersions(db, localId);

export const readVersion = ({ db }, { versionId }) => versions.find(db, { id: versionId });

/** Puts the post as it is stored into its History for good, before something replaces its text. */
export const keepVersion = (ctx, { localId, reason = 'ai' }) =>
  ctx.db.write(async (tx) => {
    const record = await loadRecord(tx, localId);
    if (record) await addVersion(tx, record, currentVersion(record), reason, ctx.clock.now());
  });

/** Makes `fields` (any of a post's) the local edits. What they replace goes into History, and nothing is sent. */
export const restoreFields = (ctx, { localId, fields, pro }) =>
  changePost(
    ctx,
    localId,
    async (record, tx) => {
      const current = currentVersion(record);
      await addVersion(tx, record, current, 'replaced', ctx.clock.now());
      return edited(ctx, tx, record, patchBetween(current, { ...current, ...fields }));
    },
    pro,
  );

/** Brings back the words and pictures. Address, tags and audience stay, so that no link breaks and no paywall falls. */
export async function restoreVersion(ctx, { versionId }) {
  const { postLocalId, fields } = await readVersion(ctx, { versionId });
  const { title, lexical, customExcerpt, featureImage, featureImageAlt, featureImageCaption } = fields;
  const content = { title, lexical, customExcerpt, featureImage, featureImageAlt, featureImageCaption };
  await restoreFields(ctx, { localId: postLocalId, fields: content });
}
