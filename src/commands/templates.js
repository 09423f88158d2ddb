import { assetIdsIn, bodyFrom, mapBlocks } from '../content';
import { templates } from '../db/templates';
import { UserError } from '../utils/errors';
import { oneLine } from '../utils/text';
import { requireAccount } from './gates';
import { withSiteImages } from './images';
import { sameName } from './manage/fields';
import { createDraft } from './saveEdits';

export const TEMPLATES_NEED = 'Using templates';

const WRITING = { pro: TEMPLATES_NEED, write: true };

/** What a post that starts from the template begins with. */
export const templateFields = ({ title, lexical, tags }) => ({ title: title ?? '', lexical, tags });

// A photo that the site does not have yet belongs to its post, and is deleted with it.
const withoutLocalPhotos = (lexical) =>
  mapBlocks(lexical, (node) => (assetIdsIn(bodyFrom([node])).length ? null : node));

/**
 * Stores a new template, or the one with `id`. Another of the same name is refused with the code 'name-taken'
 * unless `replace` is set. Resolves with `{ id, photosLeftOut }`.
 */
export const saveTemplate = (ctx, { accountId, id, name, fields, replace }) =>
  ctx.db.write(async (tx) => {
    await requireAccount(ctx, accountId, WRITING, tx);
    const namesake = (await templates.list(tx, { accountId })).find(
      (each) => each.id !== id && sameName(each.name, name),
    );
    if (namesake && !replace) {
      const message = 'A template with this name already exists.';
      throw new UserError(message, { code: 'name-taken', fields: { name: message } });
    }
    const { lexical } = await withSiteImages(tx, accountId, { lexical: fields.lexical });
    const template = {
      id: id ?? namesake?.id ?? ctx.newId(),
      accountId,
      name: oneLine(name),
      title: oneLine(fields.title) || null,
      lexical: withoutLocalPhotos(lexical),
      tags: fields.tags.map((tag) => ({ name: tag.name })),
    };
    await templates.remove(tx, { id: template.id, accountId });
    await templates.insert(tx, [template]);
    return { id: template.id, photosLeftOut: assetIdsIn(lexical).length };
  });

export const deleteTemplate = (ctx, { accountId, id }) =>
  ctx.db.write(async (tx) => {
    await requireAccount(ctx, accountId, WRITING, tx);
    await templates.remove(tx, { id, accountId });
  });

/** Resolves with the new draft's id. */
export async function draftFromTemplate(ctx, { accountId, id }) {
  await requireAccount(ctx, accountId, WRITING);
  const template = await templates.find(ctx.db, { id, accountId });
  if (!template) throw new UserError('That template has been deleted.');
  return createDraft(ctx, { accountId, fields: templateFields(template) });
}
