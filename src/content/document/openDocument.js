import { bodyOf, parseBody, withBlocks } from '../body';
import { buildBlocks } from './buildBlocks';
import { isEditable } from './editable';
import { matchBlocks } from './matchBlocks';
import { importHtml, importText } from './paste';
import { readHtml } from './readHtml';
import { createRegistry } from './registry';
import { blockHtml } from './writeHtml';

const GAP = '<p data-gap=""><br></p>';

/** The caret needs a paragraph wherever a card or divider has no text beside it. */
function withGaps(nodes, parts) {
  const isText = nodes.map(isEditable);
  const html = parts.map((part, index) => (isText[index] || isText[index - 1] ? part : GAP + part)).join('');
  return isText[nodes.length - 1] ? html : html + GAP;
}

/** One post, for as long as it is open in the editor: its HTML, and the way back to Lexical. */
export function openDocument(lexical, { siteUrl } = {}) {
  const source = bodyOf({ lexical });
  const body = parseBody(source);
  const originals = body.root.children;
  const page = { registry: createRegistry(), siteUrl };
  const parts = originals.map((node) => blockHtml(node, page));
  const html = withGaps(originals, parts);

  // A card is its own signature; text is known by the Lexical that its HTML reads as.
  const read = (editorHtml) =>
    buildBlocks(readHtml(editorHtml, page), page).map(({ node, isCard }) => ({
      node,
      signature: isCard ? node : JSON.stringify(node),
    }));

  // Worked out at the first save, which keeps opening a long post quick.
  let opened;

  function toLexical(editorHtml) {
    if (editorHtml === html) return source;
    opened ??= parts.map((part, index) => ({ node: originals[index], signature: read(part)[0]?.signature }));
    const nodes = matchBlocks(read(editorHtml), opened);
    const untouched = nodes.length === originals.length && nodes.every((node, index) => node === originals[index]);
    return untouched ? source : withBlocks(body, nodes);
  }

  return {
    html,
    toLexical,
    htmlOf: (nodes) => nodes.map((node) => blockHtml(node, page)).join(''),
    card: (key) => page.registry.find('card', key),
    importHtml: (foreignHtml) => importHtml(foreignHtml, page),
    importText: (text) => importText(text, page),
  };
}
