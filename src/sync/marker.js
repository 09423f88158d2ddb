// Ghost discards a client's uuid, so it also travels as a comment in the new draft's footer code.

const MARKER = /<!-- ([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}) -->/;

export const markerFor = (uuid) => `<!-- ${uuid} -->`;

export const markedUuid = ({ footer }) => MARKER.exec(footer ?? '')?.[1] ?? null;

export const hasMarker = ({ footer }, uuid) => Boolean(footer?.includes(markerFor(uuid)));

export const footerWithout = ({ footer }, uuid) => footer.replace(markerFor(uuid), '').trim() || null;

export const wasEditedOnSite = (draft) => draft.updatedAt !== draft.createdAt || draft.status !== 'draft';
