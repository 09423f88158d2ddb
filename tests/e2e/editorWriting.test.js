import { eventually, expectAccessible, field, tap } from '../support/e2e';
import {
  expectBody,
  openBlank,
  openPost,
  paragraph,
  postBody,
  press,
  selectWords,
  update,
} from '../support/e2e/editor';

test('what is typed reaches the site as typed', async () => {
  const { page, post } = await openPost([paragraph('First')]);
  const lines = ['<b> & "quotes" 2*3*4', 'two  spaces 🌊 日本語'];
  await selectWords(page, 'First', 'end');
  await page.keyboard.type(`\n${lines.join('\n')}`);
  expect((await update(page, post)).blocks).toEqual(['First', ...lines].map(paragraph));
});

test('Markdown marks become formatting as they are typed, and Undo gives the marks back', async () => {
  const page = await openBlank();
  await page.keyboard.type('## ');
  await expectBody(page, '<h2><br></h2>');
  await press(page, 'Control+z');
  await expectBody(page, '<p>## </p>');
  await press(page, 'Control+Shift+z');
  await page.keyboard.type('Tides\nA **bold** *step* in `code` now\n- one\ntwo\n\n3. three\n\n> said\n---end');
  await expectBody(
    page,
    '<h2>Tides</h2><p>A <b>bold</b> <i>step</i> in <code>code</code> now</p><ul><li>one</li><li>two</li></ul>' +
      '<ol start="3"><li>three</li></ol><blockquote>said</blockquote><hr><p>end</p>',
  );
});

test('each button of the row formats, shows that it is on, and takes the format off again', async () => {
  const page = await openBlank();
  await page.keyboard.type('low tide');
  const formatted = {
    Bold: '<p>low <b>tide</b></p>',
    Italic: '<p>low <i>tide</i></p>',
    Strikethrough: '<p>low <s>tide</s></p>',
    Code: '<p>low <code>tide</code></p>',
    Heading: '<h2>low tide</h2>',
    Subheading: '<h3>low tide</h3>',
    Quote: '<blockquote>low tide</blockquote>',
    'Bulleted list': '<ul><li>low tide</li></ul>',
    'Numbered list': '<ol><li>low tide</li></ol>',
  };
  await selectWords(page, 'tide');
  for (const [name, html] of Object.entries(formatted)) {
    await tap(page, name);
    await expectBody(page, html);
    await page.getByRole('button', { name, exact: true, pressed: true }).waitFor();
    await tap(page, name);
    await expectBody(page, '<p>low tide</p>');
  }
  await tap(page, 'Undo');
  await expectBody(page, formatted['Numbered list']);
  await tap(page, 'Redo');
  await expectBody(page, '<p>low tide</p>');
});

test('a link is added, edited and removed, and an unsafe address is refused', async () => {
  // With motion, each sheet opens while the one before is still sliding away.
  const page = await openBlank({ reducedMotion: 'no-preference' });
  await page.keyboard.type('the tide tables');
  await selectWords(page, 'tide');
  await tap(page, 'Link');
  await field(page, 'Link address').fill('javascript:alert(1)');
  await tap(page, 'Add link');
  await page.getByText('Enter a web address').waitFor();
  await field(page, 'Link address').fill(' Example.com/tides ');
  await tap(page, 'Add link');
  await expectBody(page, '<p>the <a href="https://example.com/tides">tide</a> tables</p>');

  await postBody(page).getByText('tide', { exact: true }).click();
  await tap(page, 'Link');
  expect(await field(page, 'Link address').inputValue()).toBe('https://example.com/tides');
  await field(page, 'Link address').fill('desk@example.com');
  await tap(page, 'Save link');
  await expectBody(page, '<p>the <a href="mailto:desk@example.com">tide</a> tables</p>');

  await tap(page, 'Link');
  await tap(page, 'Remove link');
  await expectBody(page, '<p>the tide tables</p>');
  expect(page.requested.filter((url) => url.includes('example.com/tides'))).toEqual([]);
});

test('text under composition is left alone, and is saved even if the composition never ends', async () => {
  const { page, post } = await openPost([paragraph('First')]);
  const keyboard = await page.context().newCDPSession(page);
  const compose = (text) =>
    keyboard.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  await selectWords(page, 'First', 'end');
  await press(page, 'Enter');
  await compose('## ');
  await expectBody(page, '<p>First</p><p>## </p>');
  await compose('にほん');
  await keyboard.send('Input.insertText', { text: '日本' });
  await compose('ご');
  expect((await update(page, post)).blocks).toEqual(['First', '日本ご'].map(paragraph));
});

test('the caret stays in view on a long post, also when the keyboard shrinks the page', async () => {
  const { page } = await openPost(Array.from({ length: 120 }, (_, index) => paragraph(`Line ${index}`)));
  const expectCaretInView = () =>
    eventually(async () => {
      const { top, room } = await postBody(page).evaluate(() => {
        const { top, bottom } = document.getSelection().getRangeAt(0).getBoundingClientRect();
        return { top, room: innerHeight - bottom };
      });
      expect(Math.min(top, room)).toBeGreaterThan(16);
    });
  await postBody(page).getByText('Line 0').click();
  await press(page, 'Control+End');
  await page.keyboard.type('\nmore'.repeat(5));
  await expectCaretInView();
  await page.setViewportSize({ width: 390, height: 480 });
  await expectCaretInView();
});

test('the page follows dark mode without reloading', async () => {
  const page = await openBlank({ width: 320 });
  const ink = () => postBody(page).evaluate((body) => getComputedStyle(body).color);
  await page.keyboard.type('Dusk');
  await expectAccessible(page);
  const lightInk = await ink();
  await page.emulateMedia({ colorScheme: 'dark' });
  await eventually(async () => expect(await ink()).not.toBe(lightInk));
  await expectAccessible(page);
  await page.keyboard.type(' falls');
  await expectBody(page, '<p>Dusk falls</p>');
  await page.getByRole('button', { name: 'Undo', exact: true, disabled: false }).waitFor();
});
