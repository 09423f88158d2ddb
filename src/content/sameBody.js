import { dequal } from 'dequal';
import { hostOf } from './urls';

const NEVER_REWRITTEN = new Set(['text', 'code', 'alt']);
const ROOT_RELATIVE = /(^|[\s"'(])(\/[^\s"<>)]*)/g;

function unescaped(escapes) {
  try {
    return decodeURIComponent(escapes);
  } catch {
    return escapes;
  }
}

function plainPath(path, folder) {
  const segments = [];
  for (const segment of path.replace(/([^/])\/{2,}/g, '$1/').split('/')) {
    if (segment === '..' && segments.length > 1) segments.pop();
    else if (segment !== '.') segments.push(segment);
  }
  const plain = segments.join('/').replace(/(?:%[\da-f]{2})+/gi, unescaped);
  // A site in a subdirectory puts it before any root-relative address that lacks it.
  return plain.startsWith(folder) && /^(?:[/?#]|$)/.test(plain.slice(folder.length))
    ? plain.slice(folder.length).replace(/^\/?/, '/')
    : plain;
}

/** Ghost hands the site's own addresses back absolute, escaped and tidied. This reviver spells them one way. */
function ownAddressesAlike(siteUrl) {
  const host = hostOf(siteUrl)?.replace(/[.[\]]/g, '\\$&');
  if (!host) return undefined;
  const origin = new RegExp(`(?:https?:)?//${host}(?![\\w.:@-])/?`, 'gi');
  const folder = siteUrl.replace(origin, '/').replace(/\/$/, '');
  return (key, value) => {
    if (typeof value !== 'string' || NEVER_REWRITTEN.has(key) || !value.includes('/')) return value;
    return value.replace(origin, '/').replace(ROOT_RELATIVE, (match, before, path) => before + plainPath(path, folder));
  };
}

/** Whether two Lexical strings are one document. With `siteUrl`, Ghost's rewriting of its own addresses is ignored. */
export function sameBody(a, b, siteUrl) {
  if (a === b) return true;
  const reviver = ownAddressesAlike(siteUrl);
  try {
    return dequal(JSON.parse(a, reviver), JSON.parse(b, reviver));
  } catch {
    return false;
  }
}
