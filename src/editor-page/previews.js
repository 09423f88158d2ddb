// Local photos are painted from a stylesheet, which keeps their bytes out of the markup and so off the typing path.
import { tell } from './bridge';
import { create, root } from './dom';

const { sheet } = document.head.appendChild(create('style'));
const requested = new Set();

export function paintPreviews() {
  for (const { dataset } of root.querySelectorAll(':scope > [data-asset]')) {
    if (!requested.has(dataset.asset)) tell('needPreview', dataset.asset);
    requested.add(dataset.asset);
  }
}

export function showPreview({ id, uri }) {
  const addRule = (suffix, body) =>
    sheet.insertRule(`figure[data-asset="${CSS.escape(id)}"] .card-picture${suffix} { ${body} }`);
  const image = new Image();
  image.onload = () =>
    addRule('', `background-image: url("${CSS.escape(uri)}"); aspect-ratio: ${image.width} / ${image.height}`);
  image.onerror = () => addRule('::after', 'content: "This photo is missing. Remove it and add it again."');
  image.src = uri ?? '';
}
