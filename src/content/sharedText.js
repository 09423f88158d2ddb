import { abridged } from '../utils/text';
import { bookmarkNode } from './nodes';
import { cleanText, linkedText, paragraphsFrom, quoteFrom } from './plainText';
import { httpUrl, safeUrl } from './urls';

const NOT_A_PAGE = /^(javascript|vbscript|data|file|blob|content|intent):\S/i;
const IN_QUOTES = /^["“„«「]([^"“”«»「」]*)["”“»」]$/;
const SEPARATOR_AT_END = /[\s:|—–-]+$/;

const linksIn = (text) =>
  linkedText(text).flatMap((node) => (node.url ? { url: node.url, shown: node.children[0].text } : []));

// Chrome adds this to a shared selection so that the page scrolls to it; a card wants the page.
const pageOf = (url) => url.replace(/#:~:text=.*$/, '');

const isOnlyLink = (line) => !/\s/.test(line.trim()) && Boolean(httpUrl(line.trim().replace(/^<(.*)>$/, '$1')));
const linkOf = (line) => pageOf(linksIn(line)[0]?.url ?? safeUrl(line));

/** A selection comes with its source at the end; that last address is taken off the text. */
function splitSource(text) {
  const links = linksIn(text);
  const last = links.at(-1);
  const at = last ? text.lastIndexOf(last.shown) : -1;
  const endsText = last && /^[\s.,)>]*$/.test(text.slice(at + last.shown.length));
  const startsLine = /(^|\n)[\s(<]*$/.test(text.slice(0, Math.max(at, 0)));
  if (!endsText || (links.length > 1 && !startsLine)) return { words: text, source: null };
  const words = text.slice(0, at).replace(/[(<]$/, '').replace(SEPARATOR_AT_END, '');
  return words.split('\n').some(isOnlyLink) ? { words: text, source: null } : { words, source: last.url };
}

/**
 * What another app shared, as `{ parts, problem }`. A part is `{ kind: 'text' | 'quote', text }` or `{ kind: 'link', url }`.
 * An address that is not a web page is left out and named in `problem`.
 */
export function readSharedText({ text: sharedText, url: sharedUrl, title }) {
  const [typedText, typedUrl] = [sharedText, sharedUrl].map((each) => cleanText(each).trim());
  const isTextAnAddress = NOT_A_PAGE.test(typedText) && !typedText.includes('\n');
  const url = httpUrl(safeUrl(typedUrl));
  const refused = (typedUrl && !url && typedUrl) || (isTextAnAddress && typedText);
  const problem = refused ? `Only web pages can become link cards, and “${abridged(refused, 40)}” is not one.` : null;

  const text = isTextAnAddress || typedText === typedUrl ? '' : typedText;
  const split = splitSource(text);
  const isOwnSource = split.source && (!url || pageOf(split.source) === pageOf(url));
  const words = isOwnSource ? split.words : text;
  const source = url ?? split.source;
  if (source) {
    const quote = words === cleanText(title).trim() ? '' : (IN_QUOTES.exec(words)?.[1] ?? words).trim();
    return {
      parts: [...(quote ? [{ kind: 'quote', text: quote }] : []), { kind: 'link', url: pageOf(source) }],
      problem,
    };
  }
  const lines = words.split('\n').filter((line) => line.trim());
  return {
    parts: lines.map((line) => (isOnlyLink(line) ? { kind: 'link', url: linkOf(line) } : { kind: 'text', text: line })),
    problem,
  };
}

const BUILDERS = {
  text: ({ text }) => paragraphsFrom(text),
  quote: ({ text }) => quoteFrom(text),
  link: ({ url }) => bookmarkNode(url),
};

export const nodesOfParts = (parts) => parts.flatMap((part) => BUILDERS[part.kind](part));
