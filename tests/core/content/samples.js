import fs from 'node:fs';
import path from 'node:path';
import { blocksOf, bodyFrom, openDocument } from '../../../src/content';

export const EVERY_CARD = fs.readFileSync(path.join(__dirname, '../../fixtures/every-card.lexical.json'), 'utf8');

export const text = (value, format = 0, style = '') => ({
  type: 'extended-text',
  version: 1,
  text: value,
  format,
  detail: 0,
  mode: 'normal',
  style,
});

export const LINEBREAK = { type: 'linebreak', version: 1 };

export const element = (type, children, fields) => ({
  type,
  version: 1,
  children: children.map((child) => (typeof child === 'string' ? text(child) : child)),
  direction: children.length ? 'ltr' : null,
  format: '',
  indent: 0,
  ...fields,
});

export const paragraph = (...children) => element('paragraph', children);

export const link = (url, children, fields) =>
  element('link', children, { url, rel: null, target: null, title: null, ...fields });

export const bullets = (...items) =>
  element(
    'list',
    items.map((item, index) => element('listitem', [item], { value: index + 1 })),
    { listType: 'bullet', start: 1, tag: 'ul' },
  );

export const body = (...blocks) =>
  bodyFrom(blocks.map((block) => (typeof block === 'string' ? paragraph(block) : block)));

/** The blocks saved after opening a body and replacing `from` with `to` in its editor HTML. */
export function edited(lexical, from, to) {
  const doc = openDocument(lexical);
  return blocksOf(doc.toLexical(doc.html.replace(from, to)));
}
