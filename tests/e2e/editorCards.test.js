import { readFileSync } from 'node:fs';
import path from 'node:path';
import { admin, eventually, expectAccessible, field, tap, unique } from '../support/e2e';
import { card, expectBody, openPost, paragraph, postBody, press, selectWords, update } from '../support/e2e/editor';

const fixture = (name) => path.join(__dirname, '../fixtures', name);
const markdown = { type: 'markdown', version: 1, markdown: '# Old' };
const unknown = { type: 'tide-chart', version: 3, readings: [1, 2] };
const paywall = { type: 'paywall', version: 1 };

test('fixing one word in a post with every kind of card changes nothing else', async () => {
  const { children } = JSON.parse(readFileSync(fixture('every-card.lexical.json'), 'utf8')).root;
  const fields = {
    slug: unique('kept').replace(' ', '-'),
    tags: [{ name: 'Coast' }, { name: '#internal' }],
    meta_title: 'For search engines',
    meta_description: 'Described',
    og_title: 'For sharing',
    canonical_url: 'https://example.com/canonical',
  };
  const { page, post } = await openPost(children, { fields });
  const before = await admin.posts.read({ id: post.id }, { formats: 'lexical', include: 'tags,authors' });
  await selectWords(page, 'teh');
  await page.keyboard.type('the');
  const after = await update(page, post);

  expect(after.blocks).toEqual(JSON.parse(before.lexical.replace('teh', 'the')).root.children);
  const ids = (list) => list.map(({ id }) => id);
  expect([ids(after.tags), ids(after.authors)]).toEqual([ids(before.tags), ids(before.authors)]);
  for (const name of [
    'slug',
    'status',
    'published_at',
    'meta_title',
    'meta_description',
    'og_title',
    'canonical_url',
  ]) {
    expect([name, after[name]]).toEqual([name, before[name]]);
  }
});

test('the writer can type before, between and after cards', async () => {
  const { page, post } = await openPost([markdown, unknown]);
  for (const words of ['before', 'between', 'after']) {
    await postBody(page).locator('[data-gap]').first().click();
    await page.keyboard.type(words);
  }
  const { blocks } = await update(page, post);
  expect(blocks).toEqual([paragraph('before'), markdown, paragraph('between'), unknown, paragraph('after')]);
});

test('removing a card takes a second press, and can be undone', async () => {
  const { page } = await openPost([paragraph('Above'), markdown, paragraph('Below')]);
  const whole = '<p>Above</p>[markdown]<p>Below</p>';
  for (const [words, edge, key] of [
    ['Below', 'start', 'Backspace'],
    ['Above', 'end', 'Delete'],
  ]) {
    await selectWords(page, words, edge);
    await press(page, key);
    await postBody(page).locator('[data-armed]').waitFor();
    await expectBody(page, whole);
    await press(page, key);
    await expectBody(page, '<p>Above</p><p>Below</p>');
    await tap(page, 'Undo');
    await expectBody(page, whole);
  }
});

test('removing the paywall asks, however it is removed', async () => {
  const { page } = await openPost([paragraph('Free'), paywall, paragraph('Paid')]);
  const whole = '<p>Free</p>[paywall]<p>Paid</p>';
  await selectWords(page, 'Paid', 'start');
  await press(page, 'Backspace', 'Backspace');
  await tap(page, 'Keep paywall');
  await card(page, 'paywall').click();
  await tap(page, 'Remove');
  await tap(page, 'Keep paywall');
  await expectBody(page, whole);

  await postBody(page).getByText('Free', { exact: true }).click();
  await press(page, 'Control+a', 'x');
  await expectBody(page, whole);
  await tap(page, 'Remove paywall');
  await expectBody(page, '<p>x</p>');
  await tap(page, 'Undo');
  await expectBody(page, whole);
});

test('a card that is cut and pasted moves whole', async () => {
  const { page, post } = await openPost([paragraph('One'), unknown, paragraph('Two'), paragraph('End')]);
  await selectWords(page, 'Two', 'end');
  await press(page, 'Control+Shift+Home', 'Control+x', 'Control+End', 'Enter', 'Control+v');
  await expectBody(page, '<p><br></p><p>End</p><p>One</p>[tide-chart]<p>Two</p>');
  expect((await update(page, post)).blocks).toContainEqual(unknown);
});

test("a Markdown card's source is edited in its sheet", async () => {
  const { page, post } = await openPost([markdown]);
  await card(page, 'markdown').click();
  await page.getByRole('textbox', { name: 'Markdown' }).fill('# New\n\n<b>kept</b>');
  await expectAccessible(page);
  await tap(page, 'Done');
  await card(page, 'markdown').getByText('New').waitFor();
  expect((await update(page, post)).blocks).toEqual([{ ...markdown, markdown: '# New\n\n<b>kept</b>' }]);
});

test('picked images show at once; one gets alt text and a caption, one becomes the cover, one is removed', async () => {
  const { page, post } = await openPost([paragraph('Photos')]);
  await selectWords(page, 'Photos', 'end');
  const picker = page.waitForEvent('filechooser');
  await tap(page, 'Add image');
  await (await picker).setFiles(['sideways-with-gps.jpg', 'transparent.png', 'animated.gif'].map(fixture));
  await expectBody(page, '<p>Photos</p>[image][image][image]');
  const painted = (pictures) => pictures.map((picture) => getComputedStyle(picture).backgroundImage.slice(0, 15));
  await eventually(async () =>
    expect(await postBody(page).locator('.card-picture').evaluateAll(painted)).toEqual(
      Array(3).fill('url("data:image'),
    ),
  );

  await card(page, 'image').last().click();
  await tap(page, 'Remove');
  await expectBody(page, '<p>Photos</p>[image][image]');
  await card(page, 'image').last().click();
  await tap(page, 'Make cover');
  await expectBody(page, '<p>Photos</p>[image]');
  await card(page, 'image').click();
  await field(page, 'Alt text').fill('A "pier"');
  await field(page, 'Caption').fill('Sand & <sea>');
  await expectAccessible(page);
  await tap(page, 'Done');
  await card(page, 'image').getByText('Sand & <sea>').waitFor();

  const saved = await update(page, post);
  expect(saved.feature_image).toMatch(/^http.*\.png$/);
  expect(saved.blocks).toMatchObject([
    paragraph('Photos'),
    {
      src: expect.stringMatching(/^http.*\.jpg$/),
      alt: 'A "pier"',
      caption: expect.stringContaining('Sand &amp; &lt;sea&gt;'),
    },
  ]);
});
