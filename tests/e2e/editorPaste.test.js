import { MAX_PASTE_LENGTH } from '../../src/content';
import { admin, blockSite, field, site, tap, unique } from '../support/e2e';
import { card, expectBody, openBlank, openPost, paragraph, paste, postBody, selectWords } from '../support/e2e/editor';

const RUNS_CODE = '<img src="x" onerror="top.ranCode = true"><script>top.ranCode = true</script>';

test('a paste keeps structure and links, drops styles and scripts, and undoes in one step', async () => {
  const page = await openBlank();
  await page.keyboard.type('Start ');
  await paste(page, {
    html: `<meta http-equiv="refresh" content="0;url=/elsewhere"><p style="color:red">a <span style="font-weight:700">b</span></p>
      <h2>Head</h2>${RUNS_CODE}<ul><li><a href="https://example.com/">safe</a> <a href="javascript:top.ranCode=true">not</a></li></ul>`,
  });
  await expectBody(
    page,
    '<p>Start a <b>b</b></p><h2>Head</h2><ul><li><a href="https://example.com/">safe</a> not</li></ul>',
  );
  expect(await page.evaluate(() => window.ranCode)).toBeUndefined();
  await tap(page, 'Undo');
  await expectBody(page, '<p>Start </p>');
});

test('plain text lands at the caret, pasted or dropped', async () => {
  const page = await openBlank();
  await page.keyboard.type('one four');
  await selectWords(page, 'four', 'start');
  await paste(page, { plain: '<two> three ' });
  await expectBody(page, '<p>one &lt;two&gt; three four</p>');
  await postBody(page).evaluate((body) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.setData('text/html', '<i onclick="top.ranCode = true">zero</i>');
    const { x: clientX, y } = body.firstChild.getBoundingClientRect();
    body.dispatchEvent(
      new DragEvent('drop', { dataTransfer, clientX, clientY: y + 9, bubbles: true, cancelable: true }),
    );
  });
  await expectBody(page, '<p><i>zero</i>one &lt;two&gt; three four</p>');
});

test('a paste past the limit is refused, with the post intact', async () => {
  const page = await openBlank();
  await page.keyboard.type('Kept');
  await selectWords(page, 'Kept');
  await paste(page, { plain: 'x'.repeat(MAX_PASTE_LENGTH * 2) });
  await page.getByText('too much to paste').waitFor();
  await expectBody(page, '<p>Kept</p>');
});

test('an address on an empty line is a card at once, and fills in without moving the caret or adding to undo', async () => {
  const target = await admin.posts.add({ title: unique('Tide tables'), status: 'published' });
  const page = await openBlank();
  const held = new Promise((resolve) => page.route(/\/oembed\//, resolve));
  await paste(page, { plain: target.url });
  await expectBody(page, '[bookmark]');
  await page.keyboard.type('Af');
  await (await held).continue();
  await card(page, 'bookmark').getByText(target.title).waitFor();
  await page.keyboard.type('ter');
  await expectBody(page, '[bookmark]<p>After</p>');

  while (await card(page, 'bookmark').count()) await page.keyboard.press('Control+z');
  await expectBody(page, '<p><br></p>');
  await tap(page, 'Redo');
  await card(page, 'bookmark').getByText(target.title).waitFor();
});

test('an address over a selection makes a link, and a link card can be added offline', async () => {
  const page = await openBlank();
  await blockSite(page, site);
  await page.keyboard.type('the tables');
  await selectWords(page, 'tables');
  await paste(page, { plain: 'https://example.com/tides' });
  const linked = '<p>the <a href="https://example.com/tides">tables</a></p>';
  await expectBody(page, linked);
  await tap(page, 'Link card');
  await field(page, 'Link address').fill('example.com/pier');
  await tap(page, 'Add card');
  await expectBody(page, `${linked}[bookmark]`);
});

test("a site's cards run no code, and the page's policy would stop any that got in", async () => {
  const { page } = await openPost([
    paragraph('Text'),
    { type: 'html', version: 1, html: RUNS_CODE },
    { type: 'image', version: 1, src: 'https://example.com/a.jpg" onerror="top.ranCode=true', caption: RUNS_CODE },
  ]);
  const blocked = await postBody(page).evaluate((body, html) => {
    document.head.insertAdjacentHTML('beforeend', html);
    return new Promise((resolve) =>
      document.addEventListener('securitypolicyviolation', ({ effectiveDirective }) => {
        if (effectiveDirective.startsWith('script')) resolve(effectiveDirective);
      }),
    );
  }, RUNS_CODE);
  expect(blocked).toBe('script-src-attr');
  expect(await page.evaluate(() => window.ranCode)).toBeUndefined();
});

test('only the editor’s own frame can speak for the page', async () => {
  const page = await openBlank();
  await page.evaluate(() => postMessage(JSON.stringify({ type: 'body', name: 'paste', data: { text: 'Forged' } })));
  await paste(page, { plain: 'Real' });
  await expectBody(page, '<p>Real</p>');
});
