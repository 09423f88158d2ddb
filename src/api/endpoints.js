const item = (collection) => (id) => `${collection}/${encodeURIComponent(id)}/`;

/** Paths under `<admin address>/ghost/api/admin/`. Ghost redirects any that lacks its final slash. */
const ENDPOINTS = {
  ROOT: '/ghost/api/admin/',
  SITE: 'site/',
  SETTINGS: 'settings/',
  CONFIG: 'config/',
  OWN_USER: 'users/me/',
  IMAGE_UPLOAD: 'images/upload/',
  LINK_PREVIEW: 'oembed/',
  IDENTITIES: 'identities/',
  POST_SLUG: (title, id) => `${item('slugs/post')(title)}${id}/`,
  STATS: item('stats'),
  // posts, pages, tags, members, tiers, offers, newsletters, users, roles, invites, comments
  COLLECTION: (collection) => `${collection}/`,
  ITEM: (collection, id) => item(collection)(id),
};

export default ENDPOINTS;
