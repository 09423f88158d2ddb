import { cleanText, linkedText, paragraphsFrom } from '../plainText';
import { buildBlocks } from './buildBlocks';
import { readHtml } from './readHtml';
import { blockHtml, inlineHtml } from './writeHtml';

export const MAX_PASTE_LENGTH = 2_000_000;

const EMBEDDED_PICTURE = / src="data:[\w/+.-]+;base64,[\w+/=]*"/g;
const TOO_LONG = 'That is too much to paste at once (over 2 million characters). Paste it in smaller parts.';

function checkLength(source) {
  if (source.length > MAX_PASTE_LENGTH) throw Object.assign(new Error(TOO_LONG), { code: 'paste-refused' });
}

/** A single paragraph has no block around it, so that it joins the line with the caret. */
function pasteHtml(blocks, page) {
  if (blocks.length === 1 && blocks[0].node?.type === 'paragraph' && !blocks[0].isCard) {
    return inlineHtml(blocks[0].node.children, page.registry);
  }
  return blocks.map(({ node }) => blockHtml(node, page)).join('');
}

export function importHtml(source, page) {
  // Embedded pictures are dropped anyway, so they do not count towards the limit.
  const html = source.replace(EMBEDDED_PICTURE, '');
  checkLength(html);
  const foreign = { ...page, pasted: true };
  return pasteHtml(buildBlocks(readHtml(html, foreign), foreign), page);
}

export function importText(source, page) {
  checkLength(source);
  const text = cleanText(source);
  // A few words keep the spaces around them.
  if (!/[\n\v\u2028]/.test(text)) return inlineHtml(linkedText(text), page.registry);
  return pasteHtml(
    paragraphsFrom(text).map((node) => ({ node })),
    page,
  );
}
