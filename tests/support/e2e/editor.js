import { button, connect, openApp, tap } from './browser';
import { eventually } from './checks';
import { admin, site, unique } from './site';

const editorFrame = (page) => page.frameLocator('iframe[title="Editor"]');

export const postBody = (page) => editorFrame(page).getByRole('textbox', { name: 'Post body' });

export const card = (page, type) => postBody(page).locator(`figure[data-type="${type}"]`);

export const lexicalOf = (children) =>
  JSON.stringify({ root: { type: 'root', version: 1, direction: 'ltr', format: '', indent: 0, children } });

export function paragraph(text) {
  const children = [{ type: 'extended-text', version: 1, text, format: 0, detail: 0, mode: 'normal', style: '' }];
  return { type: 'paragraph', version: 1, direction: 'ltr', format: '', indent: 0, children };
}

/** Publishes a post on the real site and opens it in a newly connected app. */
export async function openPost(blocks, { fields, ...appOptions } = {}) {
  const title = unique('Editor');
  const post = await admin.posts.add({ title, status: 'published', lexical: lexicalOf(blocks), ...fields });
  const page = await openApp(appOptions);
  await connect(page, site);
  await page.getByText(title).click();
  await postBody(page).waitFor();
  return { page, post };
}

/** A new post, with the caret in its body. */
export async function openBlank(appOptions) {
  const page = await openApp(appOptions);
  await connect(page, site);
  await button(page, 'New post').first().click();
  await postBody(page).click();
  return page;
}

/** Taps Update, and resolves to the post as the site then holds it, with its `blocks`. */
export async function update(page, post) {
  await tap(page, 'Update');
  return eventually(async () => {
    const saved = await admin.posts.read({ id: post.id }, { formats: 'html,lexical', include: 'tags,authors' });
    expect(saved.lexical).not.toBe(post.lexical);
    return { ...saved, blocks: JSON.parse(saved.lexical).root.children };
  });
}

/** Waits for the body to be this HTML, where a card is written [type] and the gaps beside cards are left out. */
export function expectBody(page, html) {
  const read = (body) =>
    [...body.querySelectorAll(':scope > :not([data-gap])')]
      .map((block) => (block.matches('figure') ? `[${block.dataset.type}]` : block.outerHTML))
      .join('');
  return eventually(async () => expect(await postBody(page).evaluate(read)).toBe(html), { timeout: 10_000 });
}

/** Selects the first occurrence of some words, or puts the caret at their 'start' or 'end'. */
export function selectWords(page, words, edge) {
  return postBody(page).evaluate(
    (body, { words, edge }) => {
      const texts = document.createTreeWalker(body, NodeFilter.SHOW_TEXT);
      while (texts.nextNode() && !texts.currentNode.data.includes(words));
      const node = texts.currentNode;
      const start = node.data.indexOf(words);
      const end = start + words.length;
      body.focus();
      document
        .getSelection()
        .setBaseAndExtent(node, edge === 'end' ? end : start, node, edge === 'start' ? start : end);
    },
    { words, edge },
  );
}

export function paste(page, flavours) {
  return postBody(page).evaluate((body, flavours) => {
    const clipboardData = new DataTransfer();
    for (const [type, data] of Object.entries(flavours)) clipboardData.setData(`text/${type}`, data);
    body.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  }, flavours);
}

export async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}
