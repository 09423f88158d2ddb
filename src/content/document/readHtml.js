import { Parser } from 'htmlparser2';
import { FORMATS } from '../nodes';
import { cleanText } from '../plainText';
import { emojiOf, imageOf } from './attributes';
import { isBlockTag, rootScope, scopeInside } from './scope';

const isBlank = (runs) => runs.every(({ text }) => !text.trim());

/**
 * Reads HTML into a flat list of cards, `{ card }`, and lines of text, `{ scope, runs }`, where a run is
 * `{ text, format, link, style }` and a break is \n. It keeps a stack of its own, so nesting costs no recursion.
 * With `page.pasted` the HTML is foreign: its whitespace collapses, and its blank lines and layout are dropped.
 */
export function readHtml(html, page) {
  const { pasted, registry } = page;
  const entries = [];
  const open = [];
  let scope = rootScope(page);
  let runs = [];
  let openedBy = null;
  let pendingSpace = null;

  function addRun(text, { format, link, style, block }) {
    // A page's headings are bold and its links underlined by its styles, not by the author's choice.
    if (pasted && link) format &= ~FORMATS.u;
    if (pasted && block.type === 'extended-heading') format &= ~FORMATS.b;
    runs.push({ text, format, link, style });
  }

  function addVisible(text) {
    if (pendingSpace && text !== '\n') addRun(' ', pendingSpace);
    pendingSpace = null;
    addRun(text, scope);
  }

  function addCollapsed(text) {
    const spaced = text.replace(/[ \t\n\v\u2028]+/g, ' ');
    const words = spaced.replace(/^ | $/g, '');
    const space = () => {
      if (runs.length && !/[ \n]$/.test(runs[runs.length - 1].text)) pendingSpace ??= scope;
    };
    if (spaced.startsWith(' ')) space();
    if (words) addVisible(words);
    if (words && spaced.endsWith(' ')) space();
  }

  function addText(source) {
    if (scope.unseen) return;
    const text = pasted ? cleanText(source) : source;
    if (scope.code) scope.code.code += text;
    else if (scope.isMarker) scope.block.word.marker += text;
    else if (!scope.keepsSpaces) addCollapsed(text);
    else if (text) addVisible(text);
  }

  /** A blank line counts only where the writer can see it: as the whole of a block, or as a list item's own line. */
  function endLine(closing) {
    const holdsBlank = !pasted && openedBy && (closing ? openedBy.scope === scope : openedBy.tag === 'li');
    if (runs.length && (holdsBlank || !isBlank(runs))) entries.push({ scope, runs });
    runs = [];
    openedBy = null;
    pendingSpace = null;
  }

  function addCard(card) {
    endLine(false);
    entries.push({ card });
  }

  function addImage(attributes) {
    const emoji = emojiOf(attributes);
    const image = !emoji && imageOf(attributes, scope.link);
    if (emoji) addText(emoji);
    if (!image) return;
    addCard(image);
    if (scope.figure) scope.figure.image = image;
  }

  function endCodeLine() {
    if (scope.code.code && !scope.code.code.endsWith('\n')) scope.code.code += '\n';
  }

  function enter(tag, attributes) {
    const card = registry.find('card', attributes['data-card']);
    if (card !== undefined) {
      addCard(card);
      return { ...scope, unseen: true };
    }
    const inner = scopeInside(scope, tag, attributes, page);
    if (inner.unseen) return inner;
    if (scope.code) {
      if (tag === 'br') scope.code.code += '\n';
      else if (isBlockTag(tag)) endCodeLine();
    } else if (tag === 'br') addVisible('\n');
    else if (tag === 'hr') addCard({ type: 'horizontalrule', version: 1 });
    else if (tag === 'img') addImage(attributes);
    else if (isBlockTag(tag)) {
      endLine(false);
      openedBy = { tag, scope: inner };
    }
    return inner;
  }

  function leave(tag, outer) {
    if (scope.unseen || !isBlockTag(tag)) return;
    if (outer.code) endCodeLine();
    else if (!scope.code) endLine(true);
    else if (scope.code.code.trim()) addCard({ ...scope.code, code: scope.code.code.replace(/^\n/, '').trimEnd() });
  }

  new Parser({
    onopentag(tag, attributes) {
      open.push({ tag, outer: scope });
      if (!scope.unseen) scope = enter(tag, attributes);
    },
    onclosetag() {
      // Input that ends inside a tag closes one element more than it opened.
      if (!open.length) return;
      const { tag, outer } = open.pop();
      leave(tag, outer);
      scope = outer;
    },
    ontext: addText,
  }).end(html);
  endLine(false);
  return entries;
}
