import { abridged, countOf, oneLine } from '../utils/text';
import { editableText, withEditedText } from './cardText';
import { CARD_TYPES } from './cardTypes';
import { childrenOf, kindOf, stringOf } from './nodes';
import { textOf, valueAt } from './summary';
import { hostOf } from './urls';

const HINT_LENGTH = 140;

const shortened = (text) => abridged(oneLine(text.slice(0, HINT_LENGTH * 8)), HINT_LENGTH);

function hintOf(node, { names = [], about = '' }) {
  if (node.type === 'image') return stringOf(node.alt);
  if (node.type === 'gallery') {
    return [countOf(node.images?.length ?? 0, 'image'), textOf(node)].filter(Boolean).join(' · ');
  }
  if (node.type === 'bookmark') return valueAt(node, 'metadata.title') || stringOf(node.url);
  return textOf(node) || names.map((path) => valueAt(node, path)).find(Boolean) || about;
}

/** How a locked block is named to the writer, with a glimpse of what it holds. */
export function describeCard(node) {
  const type = CARD_TYPES.get(node?.type);
  if (type) {
    const label = (node.type === 'bookmark' && hostOf(node.url)?.replace(/^(?:www\.)?/, 'Link · ')) || type.label;
    return { label, hint: shortened(hintOf(node, type)) };
  }
  const name = stringOf(node?.type).replace(/[-_]+/g, ' ') || 'block';
  const label = kindOf(node) || childrenOf(node).length ? 'Locked text' : name[0].toUpperCase() + name.slice(1);
  return { label: shortened(label), hint: shortened(textOf(node)) || 'Kept as it is. Edit it in Ghost.' };
}

function editableFields(node) {
  const { extras = [], words = [] } = CARD_TYPES.get(node?.type) ?? {};
  return [...extras, ...words].filter(({ label }) => label);
}

const textIn = (node, { path, syntax }) =>
  syntax === 'html' ? editableText(valueAt(node, path)) : valueAt(node, path);

/** The parts of a card that can be edited as plain text. */
export const cardFields = (node) =>
  editableFields(node).map((field) => ({
    name: field.path,
    label: field.label,
    value: textIn(node, field),
    multiline: Boolean(field.multiline),
    monospace: Boolean(field.monospace),
  }));

/** The card with the values given by field name. It is the same node when none of them differs. */
export function withCardFields(node, values) {
  return editableFields(node).reduce((card, field) => {
    const { path, syntax } = field;
    const value = values[path];
    if (typeof value !== 'string' || value === textIn(node, field)) return card;
    return { ...card, [path]: syntax === 'html' ? withEditedText(valueAt(node, path), value) : value };
  }, node);
}
