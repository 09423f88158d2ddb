import exifr from 'exifr';

import { AI_KEYS, AI_REPLIES } from '../support/aiStandIn';
import { appUrl, button, connect, expectAccessible, field, openApp, site, tap } from '../support/e2e';
import { expectBody, paste, postBody } from '../support/e2e/editor';
import { addImages, decode, openImageSheet } from '../support/e2e/images';

const outside = (urls) => urls.filter((url) => url.startsWith('http') && !url.startsWith(appUrl));

async function newPost(page) {
  await button(page, 'New post').first().click();
  await postBody(page).click();
}

/** A new post with Gemini chosen. Playwright answers in Gemini's place with `gemini.reply`. */
async function withGemini(appOptions) {
  const page = await openApp(appOptions);
  const gemini = { requests: [], reply: null };
  await page.route('https://generativelanguage.googleapis.com/**', (route) => {
    gemini.requests.push(route.request());
    const { status, body } = gemini.reply;
    return route.fulfill({ status, json: body, headers: { 'access-control-allow-origin': '*' } });
  });
  await connect(page, site);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Gemini key' }).click();
  await field(page, 'API key').fill(` ${AI_KEYS.gemini} `);
  await tap(page, 'Save');
  await page.getByRole('radio', { name: 'Gemini key', checked: true }).waitFor();
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await newPost(page);
  return { page, gemini };
}

test('a real blog with no on-device model is told so, and gets no fixed text', async () => {
  const page = await openApp();
  await connect(page, site);
  await newPost(page);
  await addImages(page, 'animated.gif');
  await openImageSheet(page);
  await tap(page, 'Suggest alt text');

  await page.getByText('Not supported on this phone').waitFor();
  expect(await button(page, 'Keep').count()).toBe(0);
  expect(outside(page.requested).filter((url) => !url.startsWith(site.url))).toEqual([]);
});

test('Acceptance check 9: Cloud image scrubbing', async () => {
  const { page, gemini } = await withGemini();
  gemini.reply = AI_REPLIES.gemini.answer('A red band over blue.');
  await addImages(page, 'sideways-with-gps.jpg');
  await openImageSheet(page);
  expect(gemini.requests).toEqual([]);
  await tap(page, 'Suggest alt text');
  await page.getByText('A red band over blue.').waitFor();
  await expectAccessible(page);

  expect(gemini.requests.map((request) => request.headers()['x-goog-api-key'])).toEqual([AI_KEYS.gemini]);
  const sent = Buffer.from(gemini.requests[0].postDataJSON().contents[0].parts[0].inlineData.data, 'base64');
  expect(await exifr.parse(sent)).toBeUndefined();
  expect(await decode(page, sent)).toMatchObject({ width: 683, height: 1024 });
});

test('an edit survives a failure, can be reworded, and keeps links and formatting', async () => {
  const { page, gemini } = await withGemini({ colorScheme: 'dark', width: 320 });
  const original = '<p>Teh <b>qick</b> fox read <a href="https://example.com/">the guide</a>.</p>';
  await paste(page, { html: original, plain: 'Teh qick fox read the guide.' });
  await expectBody(page, original);

  gemini.reply = AI_REPLIES.gemini.quota;
  await tap(page, 'AI edit');
  await tap(page, 'Fix spelling and grammar');
  await page.getByText('has reached its limit').waitFor();
  gemini.reply = AI_REPLIES.gemini.answer('The quick fox read.');
  await tap(page, 'Try again');
  await page.getByText('removes the link on “the guide”').waitFor();
  await expectAccessible(page);
  await expectBody(page, original);

  await tap(page, 'Edit');
  await field(page, 'Your wording').fill('The quick fox read the guide <u>twice</u>.');
  await tap(page, 'Keep');
  await expectBody(
    page,
    '<p>The <b>quick</b> fox read <a href="https://example.com/">the guide</a> &lt;u&gt;twice&lt;/u&gt;.</p>',
  );
});
