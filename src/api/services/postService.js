import ENDPOINTS from '../endpoints';
import { quoted } from '../filter';
import { LISTED_FIELDS, valuesForSite, versionFromSite } from '../postMapping';
import { SiteError } from '../siteError';
import { deleteItem, firstItemOf, listAll, listPage, readItem, updateItem } from './collectionService';

// `type` is 'post' or 'page'. Posts come back as versions (postMapping.js).

export const collectionOf = (type) => `${type}s`;
const formats = 'lexical,mobiledoc';

export async function listPosts(client, type, params) {
  const lean = { include: 'tags', formats, fields: LISTED_FIELDS };
  const page = await listPage(client, collectionOf(type), { ...lean, ...params });
  return { ...page, items: page.items.map(versionFromSite) };
}

export const countPosts = async (client, type) =>
  (await listPage(client, collectionOf(type), { limit: 1, fields: 'id' })).total;

/** Every post's id, date and status, and its tags if asked: enough to tell which ones to fetch. */
export const listOutlines = (client, type, { withTags }) =>
  listAll(client, collectionOf(type), {
    fields: 'id,updated_at,status',
    order: 'id desc',
    ...(withTags && { include: 'tags' }),
  });

/** Null when the site has deleted the post. `storedBody` is the body in the very form that the site holds it. */
export async function readPost(client, type, id) {
  try {
    const post = await readItem(client, collectionOf(type), id, { params: { formats } });
    const version = versionFromSite(post);
    const isMobiledoc = post.mobiledoc && !post.lexical;
    return { version, storedBody: isMobiledoc ? { mobiledoc: post.mobiledoc } : { lexical: version.lexical } };
  } catch (error) {
    if (error.kind === 'notFound') return null;
    throw error;
  }
}

export async function findMarked(client, type, uuid) {
  const params = { filter: `codeinjection_foot:~${quoted(uuid)}`, formats, order: 'id asc' };
  return (await listPage(client, collectionOf(type), params)).items.map(versionFromSite);
}

/** The slug that Ghost would give the post for its title. Only staff may ask. */
export async function readTitleSlug(client, { id, title }) {
  const response = await client.get(ENDPOINTS.POST_SLUG(title, id), { asStaff: true, isOptional: true });
  return firstItemOf(response, 'slugs').slug;
}

export async function createDraft(client, type, values) {
  const collection = collectionOf(type);
  const body = { [collection]: [valuesForSite({ ...values, status: 'draft' })] };
  const response = await client.post(ENDPOINTS.COLLECTION(collection), body, { params: { formats } });
  // A redirect turns a POST into a GET, whose 200 lists old posts.
  if (response.status !== 201) throw new SiteError('moved', { status: response.status });
  return versionFromSite(firstItemOf(response, collection));
}

export async function updatePost(client, type, id, values, { newsletter, convertBody } = {}) {
  const params = {
    formats,
    newsletter: newsletter?.slug,
    email_segment: newsletter?.segment,
    convert_to_lexical: convertBody,
  };
  return versionFromSite(await updateItem(client, collectionOf(type), id, valuesForSite(values), { params }));
}

export const deletePost = (client, type, id) => deleteItem(client, collectionOf(type), id);
