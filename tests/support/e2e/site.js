import GhostAdminApi from '@tryghost/admin-api';
import { randomUUID } from 'node:crypto';

if (!process.env.E2E_SITE) throw new Error('Run the browser tests with `npm run test:e2e`.');

/** The real Ghost: { url, adminKey, contentKey, staffToken, owner }. */
export const site = JSON.parse(process.env.E2E_SITE);

/** Ghost's own client, so that what a test sees of the site does not pass through the app's code. */
export const admin = new GhostAdminApi({ url: site.url, key: site.adminKey, version: 'v6.0' });

/** Tests share the site, so each names its posts in a way that no other does. */
export const unique = (words) => `${words} ${randomUUID().slice(0, 8)}`;

/** The site's recent posts, in any status, whose title or text contains these words. */
export async function postsWith(words) {
  const query = { limit: 100, order: 'updated_at desc', formats: 'html,lexical,plaintext', include: 'tags,authors' };
  const posts = await admin.posts.browse(query);
  return posts.filter((post) => post.title.includes(words) || post.plaintext?.includes(words));
}
