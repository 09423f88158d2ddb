import { readFileSync } from 'node:fs';

import { readPost } from '../../../src/commands/openPost';
import { saveTemplate, draftFromTemplate } from '../../../src/commands/templates';
import { assetSrc, blocksOf, bodyFrom, imageNode, paragraphsFrom, summarize } from '../../../src/content';
import { refusalOf } from '../../support/manageForms';
import { managedSite } from './setup';

const EVERY_CARD = readFileSync(`${__dirname}/../../fixtures/every-card.lexical.json`, 'utf8');

let ctx, accountId, line, manage;
beforeEach(async () => {
  ({ ctx, accountId, line, manage } = await managedSite());
  line.isDown = true;
});

const save = (lexical, options) =>
  saveTemplate(ctx, {
    accountId,
    name: 'Weekly',
    fields: { title: '', lexical, tags: [{ id: '1', name: 'News' }] },
    ...options,
  });

test("editing a template's name and tags leaves its body as it was, and a post starts from it", async () => {
  const { id } = await save(EVERY_CARD);
  await manage.edit('templates', id, { name: 'Monthly', title: 'Issue', tags: 'News, Links', body: 'flattened' });
  const { fields } = await readPost(ctx, { localId: await draftFromTemplate(ctx, { accountId, id }) });
  expect(fields).toMatchObject({ title: 'Issue', lexical: EVERY_CARD, tags: [{ name: 'News' }, { name: 'Links' }] });
});

test('a plain body is written and edited as text, and the template deleted', async () => {
  const { id } = await manage.create('templates', { name: 'Plain', body: 'One\r\n\r\nTwo' });
  await manage.edit('templates', id, { body: 'One\nThree' });
  expect(summarize((await manage.list('templates'))[0].lexical).plaintext).toBe('One\nThree');
  await manage.apply('templates', id, 'Delete');
  expect(await manage.list('templates')).toEqual([]);
});

test('a name in use is replaced only on request', async () => {
  await save(bodyFrom(paragraphsFrom('First')));
  const second = bodyFrom(paragraphsFrom('Second'));
  expect((await refusalOf(save(second, { name: 'weekly ' }))).name).toMatch(/already exists/);
  await save(second, { replace: true });
  expect(await manage.list('templates')).toMatchObject([{ lexical: second }]);
});

test('a photo that only its post has is left out and counted', async () => {
  const images = [assetSrc(ctx.newId()), 'https://blog.example/a.jpg'].map((src) => imageNode({ src }));
  expect((await save(bodyFrom(images))).photosLeftOut).toBe(1);
  expect(blocksOf((await manage.list('templates'))[0].lexical)).toEqual([images[1]]);
});
