import { diffWordsWithSpace } from 'diff';
import { Parser } from 'htmlparser2';
import { escapeHtml } from './html';

// Past this many changed words the text counts as rewritten, and comparing further would be slow.
const MAX_EDITS = 200;
const EMPTIED_TAG = /<(a|b|strong|i|em|s|u|code|mark|sub|sup|span)(?:\s[^<>]*)?><\/\1>/gi;

const htmlOfText = (text) => escapeHtml(text).replace(/\n/g, '<br>');

/** A card's HTML field as a row of tags and single characters, each with the text that it stands for. */
function piecesOf(html) {
  const pieces = [];
  let hasText = false;
  const source = () => html.slice(parser.startIndex, parser.endIndex + 1);
  const parser = new Parser({
    onopentag(name, attributes, implied) {
      if (implied && name !== 'br') return;
      const breaksLine = name === 'br' || (name === 'p' && hasText);
      pieces.push({ html: source(), text: breaksLine ? '\n' : '', block: name === 'p' });
    },
    onclosetag(name, implied) {
      if (!implied && name !== 'br') pieces.push({ html: source(), text: '', block: name === 'p', closing: true });
    },
    ontext(text) {
      hasText = true;
      for (const letter of text.replace(/[\r\n]/g, ' ').split(''))
        pieces.push({ html: escapeHtml(letter), text: letter });
    },
  });
  parser.end(html);
  return pieces;
}

const textOfPieces = (pieces) => pieces.map(({ text }) => text).join('');

export const editableText = (html) => textOfPieces(piecesOf(html));

/** Writes edited text back into a caption or callout, so that the links and emphasis around the edit stay. */
export function withEditedText(html, text) {
  if (!text.trim()) return '';
  const pieces = piecesOf(html);
  const changes = diffWordsWithSpace(textOfPieces(pieces), text, { maxEditLength: MAX_EDITS });
  if (!changes) return htmlOfText(text);

  let result = '';
  let next = 0;
  const copyWhile = (test) => {
    while (next < pieces.length && !pieces[next].text && test(pieces[next])) result += pieces[next++].html;
  };
  changes.forEach(({ value, added, removed }, index) => {
    if (added) {
      if (index === 0) copyWhile(({ block }) => block);
      // A new word after a link is not part of it; a word that replaces the link's last word is.
      else if (!changes[index - 1].removed) copyWhile(({ closing, block }) => closing && !block);
      result += htmlOfText(value);
      return;
    }
    for (let left = value.length; left > 0; left -= 1) {
      copyWhile(() => true);
      const piece = pieces[next++];
      if (!removed) result += piece.html;
      else if (piece.block) result = result.endsWith('</p>') ? result.slice(0, -'</p>'.length) : result + piece.html;
    }
  });
  copyWhile(() => true);
  return result.replace(EMPTIED_TAG, '');
}
