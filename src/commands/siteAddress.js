import { fieldError } from '../utils/errors';

const PRIVATE_HOST =
  /^(localhost|.+\.(localhost|local|home\.arpa|internal)|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|\[::1\])$/;
const HOST = /^(localhost|[\w-]+(\.[\w-]+)+|\[[\da-f:]+\])$/;
const LOOKS_LIKE_ADDRESS = /\w[.。]\S|localhost|:\/|[^\0-\x7f][.。]\S/i;
const SCHEME = /^(?:(https?)(?::\/*|;?\/+))*/i;
const LONGEST_PASTE = 2000;
const MOST_PATH_PARTS = 4;

/** Pasted text brings invisible marks and full-width letters with it. */
export function visibleText(field, typed) {
  if (typed?.length > LONGEST_PASTE) throw fieldError(field, 'That is far too long. Clear the field and paste again.');
  return (typed ?? '')
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g, '')
    .trim();
}

export const isPlainHttp = (address) => address.startsWith('http:');

export const isPrivate = (address) => PRIVATE_HOST.test(new URL(address).hostname);

const notAnAddress = () => fieldError('siteUrl', 'That is not a web address. It should look like example.com.');

/** Keyboards put a space after a full stop, and a copied address may come with words around it. */
function addressIn(text) {
  const words = text.replace(/[ \t]*([./]|:(?=[ \t]*[/\d]))[ \t]*/g, '$1').split(/\s+/);
  const addresses = words.filter((word) => LOOKS_LIKE_ADDRESS.test(word));
  if (addresses.length > 1) throw fieldError('siteUrl', 'That is more than one address. Enter just one.');
  if (!addresses.length) throw notAnAddress();
  return addresses[0].replace(/^[<(`"'“‘«]+|[>)`"'”’».,;]+$/g, '');
}

function parse(typed) {
  const text = visibleText('siteUrl', typed);
  if (!text) throw fieldError('siteUrl', 'Enter the address of your site.');
  const address = addressIn(text);
  const [prefix, scheme] = SCHEME.exec(address);
  const rest = address.slice(prefix.length);
  const href = `${scheme ?? 'https'}://${rest}`;
  if (!URL.canParse(href)) throw notAnAddress();
  const url = new URL(href);
  url.hostname = url.hostname.replace(/\.$/, '');
  if (url.username || url.password || !HOST.test(url.hostname)) throw notAnAddress();
  return { url, hasScheme: Boolean(scheme) };
}

/** A path may be a subdirectory, an admin page or a post, so each shorter one may be the site too. */
function pathsOf({ pathname }) {
  const parts = pathname.split('/').filter(Boolean);
  const adminAt = parts.findIndex((part) => part.toLowerCase() === 'ghost');
  const directory = parts.slice(0, adminAt < 0 ? parts.length : adminAt).slice(0, MOST_PATH_PARTS);
  const paths = directory.map((_part, index) => `/${directory.slice(0, directory.length - index).join('/')}`);
  return [...new Set([...paths.flatMap((path) => [path, path.toLowerCase()]), ''])];
}

/**
 * Where a site may be, likeliest first, given an address as people type or paste it.
 * Plain http is kept only on a private network; elsewhere https is tried in its place, and `wasUpgraded` says so.
 */
export function locateSite(typed) {
  const { url, hasScheme } = parse(typed);
  const secure = `https://${url.host}`;
  const privateOrigins = hasScheme ? [url.origin] : [secure, `http://${url.host}`];
  const origins = isPrivate(url.origin) ? privateOrigins : [secure];
  return {
    addresses: origins.flatMap((origin) => pathsOf(url).map((path) => origin + path)),
    wasUpgraded: !origins.includes(url.origin),
  };
}
