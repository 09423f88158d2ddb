import { readFileSync } from 'node:fs';

import exifr from 'exifr';

import { readGif } from '../../src/platform/images/metadata';
import { blockSite, eventually, field, postsWith, site, tap, unique } from '../support/e2e';
import { card, openBlank, postBody } from '../support/e2e/editor';
import { addImages, decode, openImageSheet } from '../support/e2e/images';

const bytesAt = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
// Beside its own resized copy, Ghost serves the upload as it came.
const uploadOf = (url) => bytesAt(url.replace(/\.\w+$/, '_o$&'));
const imagesIn = (post) => JSON.parse(post.lexical).root.children.filter(({ type }) => type === 'image');

async function startPost() {
  const title = unique('Photos');
  const page = await openBlank();
  await field(page, 'Title').fill(title);
  await postBody(page).click();
  return { page, title };
}

async function publish(page) {
  await tap(page, 'Publish');
  await tap(page, 'Publish now');
}

const onSite = (title) =>
  eventually(async () => {
    const posts = await postsWith(title);
    expect(posts.map(({ status }) => status)).toEqual(['published']);
    return posts[0];
  });

test('a sideways photo added offline and published after a reload is upright, and its upload has no EXIF', async () => {
  const { page, title } = await startPost();
  const unblock = await blockSite(page, site);
  await addImages(page, 'sideways-with-gps.jpg');
  await card(page, 'image').waitFor();
  await tap(page, 'Back');
  await field(page, 'Title').waitFor({ state: 'detached' });
  await page.reload();
  await unblock();
  await page.getByText(title).click();
  await card(page, 'image').waitFor();
  await publish(page);

  const images = imagesIn(await onSite(title));
  expect(images).toMatchObject([{ src: expect.stringContaining(`${site.url}/content/images/`), width: 2000 }]);
  const upload = await uploadOf(images[0].src);
  expect(await exifr.parse(upload)).toBeUndefined();
  const { width, height, topRight, bottomLeft } = await decode(page, upload);
  expect([width, height]).toEqual([2000, 3000]);
  // Upright, the fixture is red along its top only.
  expect([topRight[0] > 200, bottomLeft[0] > 200]).toEqual([true, false]);
});

test('transparency and animation reach the site, and metadata does not', async () => {
  const { page, title } = await startPost();
  await addImages(page, 'transparent.png', 'transparent.webp', 'animated.gif');
  await card(page, 'image').nth(2).waitFor();
  await publish(page);

  const [png, webp, gif] = imagesIn(await onSite(title));
  const uploads = await Promise.all([uploadOf(png.src), uploadOf(webp.src), bytesAt(gif.src)]);
  expect(await decode(page, uploads[0])).toMatchObject({ width: 2000, height: 1000, topRight: [0, 0, 0, 0] });
  expect(await decode(page, uploads[1])).toMatchObject({ width: 240, height: 120, topRight: [0, 0, 0, 0] });
  expect(readGif(uploads[2]).frameCount).toBe(3);
  expect(Buffer.concat(uploads).includes('private')).toBe(false);
});

test('a broken file is named, and the text and the other photo are kept', async () => {
  const whole = readFileSync('tests/fixtures/sideways-with-gps.jpg');
  const { page } = await startPost();
  await page.keyboard.type('Still here');
  await addImages(
    page,
    { name: 'half.jpg', mimeType: 'image/jpeg', buffer: whole.subarray(0, 9000) },
    { name: 'whole.jpg', mimeType: 'image/jpeg', buffer: whole },
  );

  await page.getByText('“half.jpg” is damaged').waitFor();
  await card(page, 'image').waitFor();
  expect(await postBody(page).textContent()).toContain('Still here');
});

test('Make cover asks before it replaces a cover', async () => {
  const { page, title } = await startPost();
  for (const alt of ['First', 'Second']) {
    await addImages(page, 'sideways-with-gps.jpg');
    await openImageSheet(page);
    await field(page, 'Alt text').fill(alt);
    await tap(page, 'Make cover');
    if (alt === 'First') await card(page, 'image').waitFor({ state: 'detached' });
  }
  await tap(page, 'Cancel');
  await tap(page, 'Done');
  await publish(page);

  const post = await onSite(title);
  expect([post.feature_image_alt, imagesIn(post).length]).toEqual(['First', 1]);
});

test('Make cover moves a photo out of the body, with its alt text', async () => {
  const { page, title } = await startPost();
  await addImages(page, 'sideways-with-gps.jpg');
  await openImageSheet(page);
  await field(page, 'Alt text').fill('Red over blue');
  await tap(page, 'Make cover');
  await card(page, 'image').waitFor({ state: 'detached' });
  await publish(page);

  const post = await onSite(title);
  expect(post.feature_image).toContain(`${site.url}/content/images/`);
  expect(post.feature_image_alt).toBe('Red over blue');
  expect(imagesIn(post)).toEqual([]);
});
