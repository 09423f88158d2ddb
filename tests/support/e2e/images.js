import { tap } from './browser';
import { card } from './editor';

/** Chooses files in the picker: names in tests/fixtures, or `{ name, mimeType, buffer }`. */
export async function addImages(page, ...chosen) {
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add image')]);
  await picker.setFiles(chosen.map((file) => (typeof file === 'string' ? `tests/fixtures/${file}` : file)));
}

export const openImageSheet = (page) => card(page, 'image').first().click();

/** A picture's size and the RGBA of its top right and bottom left corners, as Chromium decodes it. */
export const decode = (page, bytes) =>
  page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (char) => char.charCodeAt(0))]));
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const at = (x, y) => [...context.getImageData(x, y, 1, 1).data];
    return { width, height, topRight: at(width - 5, 5), bottomLeft: at(5, height - 5) };
  }, bytes.toString('base64'));
