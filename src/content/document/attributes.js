import { FORMATS, imageNode } from '../nodes';
import { httpUrl, safeUrl } from '../urls';

export const ALIGNMENTS = ['left', 'start', 'center', 'right', 'end', 'justify'];

const { b, i, s, u, code, sub, sup } = FORMATS;
const TAG_FORMATS = new Map(
  Object.entries({ ...FORMATS, strong: b, em: i, strike: s, del: s, ins: u, kbd: code, samp: code, tt: code }),
);
const NO_STYLE = new Map();

/** An address that may stand in the page as it is. */
export const isPlainHref = (url) => /^(?:https?:\/\/|mailto:|tel:|[/#])[^\0-\x1f]*$/i.test(url);

export function styleOf({ style }) {
  if (!style) return NO_STYLE;
  const declarations = style.toLowerCase().split(';');
  return new Map(declarations.map((declaration) => declaration.split(':', 2).map((part) => part.trim())));
}

/** The format bits inside an inline element. Its style outranks its tag: Google Docs wraps all in a `b` that is not bold. */
export function formatInside(outer, tag, style) {
  let format = outer | (TAG_FORMATS.get(tag) ?? 0);
  if (!style.size) return format;
  const set = (bit, on) => (format = on ? format | bit : format & ~bit);

  const weight = style.get('font-weight') ?? '';
  if (/^(?:bold|normal|lighter|\d)/.test(weight)) set(b, weight.startsWith('bold') || parseInt(weight, 10) >= 600);
  const slant = style.get('font-style') ?? '';
  if (/^(?:italic|oblique|normal)/.test(slant)) set(i, !slant.startsWith('normal'));
  const lines = style.get('text-decoration-line') ?? style.get('text-decoration') ?? '';
  if (lines.includes('underline')) set(u, true);
  if (lines.includes('line-through')) set(s, true);
  if (style.get('vertical-align') === 'sub') set(sub, true);
  if (style.get('vertical-align') === 'super') set(sup, true);
  return format;
}

export function keepsSpaces(outer, style) {
  const rule = style.get('white-space-collapse') ?? style.get('white-space');
  return rule ? /^(?:pre|break-spaces)/.test(rule) : outer;
}

export const isHidden = (attributes, style) =>
  'hidden' in attributes || style.get('display') === 'none' || style.get('mso-hide') === 'all';

/** The Lexical fields for a block's alignment, indent and direction. */
export function layoutOf(attributes, style) {
  const layout = {};
  const alignment = style.get('text-align') ?? attributes.align;
  if (ALIGNMENTS.includes(alignment)) layout.format = alignment;
  if (/^\d+$/.test(attributes['data-indent'])) layout.indent = Number(attributes['data-indent']);
  if (attributes.dir === 'rtl') layout.direction = 'rtl';
  return layout;
}

/** The Lexical fields for an `a`, or null when it leads nowhere safe. */
export function linkOf({ href = '', 'data-link': key }, { registry, pasted }) {
  const kept = registry.find('link', key);
  if (!pasted) return isPlainHref(href) ? { ...kept, url: href } : (kept ?? null);
  // Copying makes a relative address absolute, against the editor page's own.
  if (kept && (!href || href.endsWith(kept.url))) return kept;
  const url = /^\s*(?:[a-z]+:|\/\/)/i.test(href) ? safeUrl(href) : null;
  return url && { ...kept, url };
}

/** An image card for a picture on the web. Embedded and local pictures, and tracking pixels, give null. */
export function imageOf(attributes, link) {
  const src = httpUrl(attributes.src) ?? httpUrl(attributes['data-src']);
  const [width, height] = [attributes.width, attributes.height].map((size) =>
    /^\d{1,5}$/.test(size) ? Number(size) : null,
  );
  if (!src || [width, height].some((size) => size !== null && size <= 2)) return null;
  const size = width && height ? { width, height } : {};
  return { ...imageNode({ src, alt: attributes.alt, ...size }), href: httpUrl(link?.url) ?? '' };
}

/** Many sites draw emoji as pictures, with the character as the alt text. */
export const emojiOf = ({ alt = '' }) => (/^\p{Extended_Pictographic}[^\s\w]{0,15}$/u.test(alt) ? alt : null);

export const languageOf = (attributes) => /\blang(?:uage)?-([\w+#-]{1,30})/.exec(attributes.class ?? '')?.[1];
