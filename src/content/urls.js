import { DEMO_URL } from '../constants/demo';

const WEB_URL = /^(https?):\/\/([^\s/\\?#]+)([/?#].*)?$/i;
const HOST = /^(?:\[[\da-f:.]+\]|[^\s@:<>"'()[\]{}|^%,;!*]+)(?::\d{1,5})?$/i;
const BARE_DOMAIN = /^(?:[^\s.:/?#@]+\.)+[^\s\d.:/?#@][^\s.:/?#@]+(?::\d{1,5})?(?:[/?#]|$)/;
const EMAIL = /^[^\s@:/]+@[^\s@:/.]+(?:\.[^\s@:/.]+)+$/;
const INVISIBLE = /[\0-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

function webUrl(text) {
  const [, scheme, host, rest = ''] = WEB_URL.exec(text) ?? [];
  if (!scheme || !HOST.test(host)) return null;
  return `${scheme.toLowerCase()}://${host.toLowerCase()}${rest.replace(/[\s<>"\\]/g, encodeURIComponent)}`;
}

/** An address as people type or paste it, as a clean http, https, mailto or tel URL. Anything else gives null. */
export function safeUrl(typed) {
  if (typeof typed !== 'string') return null;
  const text = typed
    .replace(INVISIBLE, '')
    .trim()
    .replace(/^<(.*)>$/, '$1');
  if (/^https?:/i.test(text)) return webUrl(text);
  if (/^mailto:[^\s<>"]+$/i.test(text)) return `mailto:${text.slice(7)}`;
  if (/^tel:[+(\s]*\d[\d\s().,;#*-]*$/i.test(text)) return `tel:${text.slice(4).replace(/\s/g, '')}`;
  if (EMAIL.test(text)) return `mailto:${text}`;
  if (text.startsWith('//')) return webUrl(`https:${text}`);
  return BARE_DOMAIN.test(text) ? webUrl(`https://${text}`) : null;
}

/** The clean form of an address that is already written as http(s), or null. */
export const httpUrl = (url) => (typeof url === 'string' && /^\s*https?:\/\//i.test(url) ? safeUrl(url) : null);

export const hostOf = (url) => WEB_URL.exec(httpUrl(url) ?? '')?.[2] ?? null;

export const isSiteUrl = (url, siteUrl) => hostOf(url) !== null && hostOf(url) === hostOf(siteUrl);

/** The web address to load a post's picture from, or null. The demo loads none, not even one pasted into it. */
export const webImageUrl = (src, siteUrl) => (siteUrl === DEMO_URL ? null : httpUrl(src));
