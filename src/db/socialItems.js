import { defineTable } from './table';

/** The feed and the replies as last fetched, in the site's order. `details` is what is only ever displayed. */
export const socialItems = defineTable('social_items', { json: ['details'] });

/** Unposted words. `inReplyTo` is '' for a note; `unconfirmed` describes a send that may have arrived. */
export const socialDrafts = defineTable('social_drafts', { json: ['unconfirmed'] });

export async function saveDraftText(tx, where, text) {
  if (!(await socialDrafts.update(tx, where, { text }))) await socialDrafts.insert(tx, [{ ...where, text }]);
}
