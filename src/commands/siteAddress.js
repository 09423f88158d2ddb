import { fieldError } from '../utils/errors';

const PRIVATE_HOST =
  /^(localhost|.+\.(localhost|local)|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|\[::1\])$/;
const MOST_PATH_PARTS = 4;

/** Pasted text brings spaces, line breaks, invisible marks and full-width letters with it. */
export const withoutStrays = (typed) =>
  (typed ?? '').normalize('NFKC').replace(/[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g, '');

export function requireSafeAddress(address) {
  const { protocol, hostname } = new URL(address);
  if (protocol === 'https:' || PRIVATE_HOST.test(hostname)) return;
  throw fieldError('siteUrl', 'Plain http would send your key unencrypted. Use the https address of your site.');
}

function parse(typed) {
  const text = withoutStrays(typed).replace(/^[<"'“‘]+|[>"'”’.,]+$/g, '');
  if (!text) throw fieldError('siteUrl', 'Enter the address of your site.');
  const [, scheme, rest] = /^(?:([a-z]+):\/+)?(.*)$/i.exec(text);
  const notAnAddress = () => fieldError('siteUrl', 'That is not a web address. It should look like example.com.');
  if (scheme && !/^https?$/i.test(scheme)) throw notAnAddress();
  try {
    const url = new URL(`${scheme ?? 'https'}://${rest}`);
    if (url.username || url.password) throw notAnAddress();
    return { url, hasScheme: Boolean(scheme) };
  } catch {
    throw notAnAddress();
  }
}

/**
 * Where a site may be, likeliest first, given an address as people type or paste it.
 * A path may be a subdirectory, an admin page or a post, so each shorter one is a candidate too.
 */
export function candidateAddresses(typed) {
  const { url, hasScheme } = parse(typed);
  requireSafeAddress(url.origin);
  const parts = url.pathname.split('/').filter(Boolean);
  const adminAt = parts.findIndex((part) => part.toLowerCase() === 'ghost');
  const directory = parts.slice(0, adminAt < 0 ? MOST_PATH_PARTS : adminAt);
  const paths = directory.map((_part, index) => `/${directory.slice(0, directory.length - index).join('/')}`);
  const origins = !hasScheme && PRIVATE_HOST.test(url.hostname) ? [url.origin, `http://${url.host}`] : [url.origin];
  const spellings = [...new Set([...paths.flatMap((path) => [path, path.toLowerCase()]), ''])];
  return origins.flatMap((origin) => spellings.map((path) => origin + path));
}
