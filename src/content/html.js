import { escapeUTF8 } from 'entities';
import { Parser } from 'htmlparser2';

export const escapeHtml = escapeUTF8;

const setOf = (names) => new Set(names.split(' '));

/** Elements whose content a reader never sees as text. */
export const UNSEEN_TAGS = setOf(
  'script style title template noscript noembed noframes iframe object svg canvas audio video select datalist xml',
);

export const BLOCK_TAGS = setOf(
  'p div h1 h2 h3 h4 h5 h6 blockquote aside ul ol li dl dt dd pre hr figure figcaption table caption tr ' +
    'section article header footer main nav address details summary form fieldset legend center',
);

/** The text that a reader sees in a piece of HTML: a line for each block or break, other whitespace collapsed. */
export function htmlToText(html) {
  if (typeof html !== 'string') return '';
  let text = html.replace(/[ \t\r\n]+/g, ' ');
  if (!/[<&]/.test(text)) return text.trim();

  const parts = [];
  let unseen = 0;
  const boundary = (name, step) => {
    if (UNSEEN_TAGS.has(name)) unseen += step;
    else if (name === 'br' || BLOCK_TAGS.has(name)) parts.push('\n');
    else if (name === 'td' || name === 'th') parts.push(' ');
  };
  new Parser({
    onopentagname: (name) => boundary(name, 1),
    onclosetag: (name) => boundary(name, -1),
    ontext: (piece) => unseen || parts.push(piece),
  }).end(text);
  text = parts.join('');
  return text.replace(/[ \n]{2,}/g, (gap) => (gap.includes('\n') ? '\n' : ' ')).trim();
}
