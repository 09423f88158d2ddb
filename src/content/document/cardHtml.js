import { assetIdOf } from '../assets';
import { describeCard } from '../cards';
import { escapeHtml, htmlToText } from '../html';
import { stringOf } from '../nodes';
import { isSiteUrl, webImageUrl } from '../urls';

function pictureUrl(node, siteUrl) {
  if (node?.type === 'image') return webImageUrl(node.src, siteUrl);
  if (node?.type === 'gallery') return webImageUrl(node.images?.[0]?.src, siteUrl);
  const thumbnail = node?.type === 'bookmark' && node.metadata?.thumbnail;
  return isSiteUrl(thumbnail, siteUrl) ? webImageUrl(thumbnail, siteUrl) : null;
}

const isSize = (value) => Number.isInteger(value) && value > 0;

function pictureHtml(node, asset, siteUrl) {
  if (asset) return '<div class="card-picture"></div>';
  const url = pictureUrl(node, siteUrl);
  if (!url) return '';
  const size = isSize(node.width) && isSize(node.height) ? ` width="${node.width}" height="${node.height}"` : '';
  return `<img src="${escapeHtml(url)}" alt="${escapeHtml(stringOf(node.alt))}"${size} loading="lazy" referrerpolicy="no-referrer">`;
}

/** A locked block. Everything inside the figure is for display: only its key is read back. */
export function cardHtml(node, { registry, siteUrl }) {
  const { label, hint } = describeCard(node);
  const isImage = node?.type === 'image';
  const asset = isImage && assetIdOf(node.src);
  const caption = isImage && htmlToText(node.caption);
  return [
    `<figure contenteditable="false" data-card="${registry.addCard(node)}" data-type="${escapeHtml(stringOf(node?.type))}"`,
    asset ? ` data-asset="${asset}">` : '>',
    pictureHtml(node, asset, siteUrl),
    `<div class="card-label">${escapeHtml(label)}</div>`,
    hint ? `<div class="card-hint">${escapeHtml(hint)}</div>` : '',
    caption ? `<figcaption>${escapeHtml(caption)}</figcaption>` : '',
    '</figure>',
  ].join('');
}
