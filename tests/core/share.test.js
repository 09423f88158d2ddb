import { createWorkingCopy } from '../../src/commands/workingCopy';
import { holdPost } from '../../src/commands/openEditors';
import { discardShare, readShares, receiveShare } from '../../src/commands/shareInbox';
import { addShareToPost } from '../../src/commands/shareToPost';
import { MAX_SHARED_TEXT } from '../../src/constants/limits';
import { blocksOf } from '../../src/content';
import { readSharedText } from '../../src/content/sharedText';
import { body, startBlog, textOf } from '../support/blog';

const PAGE = 'https://tides.example/a_(b)?x=1&y=2';
const link = (url = PAGE) => ({ kind: 'link', url });
const quote = (text) => ({ kind: 'quote', text });
const text = (words) => ({ kind: 'text', text: words });

test.each([
  ['a URL', { url: PAGE }, [link()]],
  ['a URL as text, with space and a BOM', { text: `\ufeff ${PAGE}\r\n` }, [link()]],
  ['the same URL in both', { text: PAGE, url: PAGE }, [link()]],
  ['a URL in angle brackets', { text: `<${PAGE}>` }, [link()]],
  ["a page's title and URL", { text: `Tide tables\n${PAGE}`, title: 'Tide tables' }, [link()]],
  ['a selection and its source', { text: 'Low at six.', url: PAGE }, [quote('Low at six.'), link()]],
  ["Chrome's selection", { text: `"Low at six."\n ${PAGE}#:~:text=Low` }, [quote('Low at six.'), link()]],
  [
    'a selection that repeats its source',
    { text: `Low at six. — ${PAGE}.`, url: PAGE },
    [quote('Low at six.'), link()],
  ],
  ['two quotations, which keep their marks', { text: `"One" and "two"\n${PAGE}` }, [quote('"One" and "two"'), link()]],
  ['plain text', { text: 'One.\r\n\r\nTwo <b>.' }, [text('One.'), text('Two <b>.')]],
  ['a URL in mid-sentence', { text: `See ${PAGE} first.` }, [text(`See ${PAGE} first.`)]],
  ['a list of URLs', { text: `${PAGE}\nhttps://b.example/` }, [link(), link('https://b.example/')]],
  ['words that start like a scheme', { text: 'JavaScript: the good parts' }, [text('JavaScript: the good parts')]],
])('%s', (_name, share, parts) => {
  expect(readSharedText(share)).toEqual({ parts, problem: null });
});

test.each([{ url: 'javascript:alert(1)' }, { text: ' JavaScript:alert(1)' }, { url: 'file:///etc/hosts' }])(
  '%j is refused by name',
  (share) => {
    expect(readSharedText(share)).toEqual({ parts: [], problem: expect.stringContaining('Only web pages') });
  },
);

async function shared(share) {
  const blog = await startBlog();
  await receiveShare(blog.ctx, typeof share === 'function' ? share(blog.ctx) : share);
  const [{ id: shareId, payload }] = await readShares(blog.ctx);
  return {
    blog,
    shareId,
    payload,
    add: (localId) => addShareToPost(blog.ctx, { shareId, accountId: blog.accountId, localId }),
  };
}

test('one share is never added twice', async () => {
  const { blog, add } = await shared({ url: PAGE });
  await receiveShare(blog.ctx, { url: PAGE });
  const outcomes = await Promise.allSettled([add(), add()]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect([(await blog.rows()).length, await readShares(blog.ctx)]).toEqual([1, []]);
});

test('photos are kept though the other app takes its files away, and other files are named', async () => {
  const { blog, payload, add } = await shared(({ photos }) => ({
    files: [photos.offer(), { uri: 'x', name: 'map.pdf', mime: 'application/pdf' }, photos.offer()],
  }));
  expect(payload.problems).toEqual([expect.stringContaining('“map.pdf” is not a photo')]);
  blog.ctx.files.sources.clear();
  const { fields } = await blog.post((await add()).localId);
  expect(blocksOf(fields.lexical).map(({ type }) => type)).toEqual(['image', 'image']);
  expect((await blog.ctx.files.list()).map((path) => path.split('/')[0])).toEqual([blog.accountId, blog.accountId]);
});

test.each([
  ['eleven photos', ({ photos }) => ({ files: Array.from({ length: 11 }, () => photos.offer()) }), 'up to 10 photos'],
  ['too much text', { text: 'x'.repeat(MAX_SHARED_TEXT + 1) }, 'up to 500,000'],
  ['nothing', {}, 'Nothing came'],
])('%s gets a message and stores no file', async (_name, share, message) => {
  const { blog, payload } = await shared(share);
  expect([payload, await blog.ctx.files.list()]).toEqual([
    { parts: [], photos: [], problems: [expect.stringContaining(message)] },
    [],
  ]);
});

test('discarding a share deletes its files', async () => {
  const { blog, shareId } = await shared(({ photos }) => ({ files: [photos.offer()] }));
  await discardShare(blog.ctx, { shareId });
  expect([await readShares(blog.ctx), await blog.ctx.files.list()]).toEqual([[], []]);
});

test('adding to a post that is open keeps what was being typed', async () => {
  const { blog, add } = await shared({ text: 'Shared.' });
  const localId = await blog.draft('Open', 'Stored.');
  const copy = createWorkingCopy(blog.ctx, await blog.post(localId));
  holdPost(blog.ctx, localId, copy);
  copy.attachBody({ getLexical: async () => body('Stored. Typed.') });
  copy.noteBodyEdit();
  await add(localId);
  expect(textOf((await blog.post(localId)).fields)).toBe('Stored. Typed.\nShared.');
});
