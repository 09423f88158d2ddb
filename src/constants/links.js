export const SCHEME = 'blogeditor';
export const LINK_PREFIX = `${SCHEME}://`;

/** Where widgets and quick actions lead. Each is a route of navigation/linking.js. */
export const LINKS = {
  timeline: LINK_PREFIX,
  newPost: `${LINK_PREFIX}write`,
  newNote: `${LINK_PREFIX}write?note=1`,
  search: `${LINK_PREFIX}?search=1`,
  outbox: `${LINK_PREFIX}outbox`,
  post: (localId) => `${LINK_PREFIX}write/${encodeURIComponent(localId)}`,
};
