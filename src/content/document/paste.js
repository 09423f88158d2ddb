import { cleanText, linkedText, paragraphsFrom } from '../plainText';
import { buildBlocks } from './buildBlocks';
import { readHtml } from './readHtml';
import { blockHtml, inlineHtml } from './writeHtml';

export const MAX_PASTE_LENGTH = 2_000_000;
export const MAX_PASTE_DEPTH = 2_000;

const refusal = (message) => Object.assign(new Error(message), { code: 'paste-refused' });

function checkLength(source) {
  if (source.length > MAX_PASTE_LENGTH) {
    throw refusal('That is too much to paste at once (over 2 million characters). Paste it in smaller parts.');
  }
}

function checkDepth(depth) {
  if (depth > MAX_PASTE_DEPTH) {
    throw refusal('That page is nested too deeply to paste (over 2,000 levels). Paste it as plain text.');
  }
}

/** A single paragraph has no block around it, so that it joins the line with the caret. */
function pasteHtml(blocks, page) {
  if (blocks.length === 1 && blocks[0].node?.type === 'paragraph' && !blocks[0].isCard) {
    return inlineHtml(blocks[0].node.children, page.registry);
  }
  return blocks.map(({ node }) => blockHtml(node, page)).join('');
}

export function importHtml(html, page) {
  checkLength(html);
  const foreign = { ...page, pasted: true, onDepth: checkDepth };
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
