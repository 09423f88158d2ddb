import { readPassage, sampleModel } from '../../../src/ai';
import { suggestAltText, suggestEdit } from '../../../src/commands/ai';
import { chooseAiProvider, readAiSetup, removeCloudKey, saveCloudAccess } from '../../../src/commands/aiSettings';
import { addImages } from '../../../src/commands/images';
import { publishPost } from '../../../src/commands/publish';
import { createDraft, saveEdits } from '../../../src/commands/saveEdits';
import { assetSrc, bodyFrom, imageNode } from '../../../src/content';
import { accounts } from '../../../src/db/accounts';
import { AI_KEYS, AI_REPLIES } from '../../support/aiStandIn';
import { connectedContext } from '../../support/testContext';

const passage = readPassage('See <a href="https://private.example/draft">teh plan</a>');

/** A connected blog with one photo in a draft, and a transport that answers for both cloud providers. */
async function setUp(parts) {
  const { ctx, accountId } = await connectedContext(parts);
  const siteTransport = ctx.transport;
  const cloudRequests = [];
  ctx.transport = async (config) => {
    const provider = /googleapis/.test(config.baseURL) ? 'gemini' : /anthropic/.test(config.baseURL) && 'claude';
    if (!provider) return siteTransport(config);
    cloudRequests.push({ provider, ...config });
    return { status: 200, data: AI_REPLIES[provider].answer(`From ${provider}`).body, headers: {}, config };
  };
  const localId = await createDraft(ctx, { accountId, fields: { title: 'Plans' } });
  const { images } = await addImages(ctx, { accountId, localId, sources: [ctx.photos.offer()] });
  const addKey = (provider) => saveCloudAccess(ctx, { provider, key: AI_KEYS[provider] });
  return { ctx, accountId, localId, cloudRequests, addKey, src: assetSrc(images[0].id) };
}

test('with no model on the phone, the cloud is offered and not called until it is asked for', async () => {
  const { ctx, accountId, src, cloudRequests, addKey } = await setUp();
  expect(await suggestAltText(ctx, { accountId, src })).toEqual({ offers: [] });

  await addKey('claude');
  expect(await suggestAltText(ctx, { accountId, src })).toMatchObject({ offers: [{ id: 'claude', name: 'Claude' }] });
  expect(cloudRequests).toEqual([]);

  const answer = await suggestAltText(ctx, { accountId, src, provider: 'claude' });
  expect(answer).toEqual({ text: 'From claude', modelName: 'Claude', isSample: false });
  expect(ctx.settings.get().aiProvider).toBe('device');
});

test('a failure of the on-device model does not fall back to the cloud', async () => {
  const deviceModel = { supports: () => true, generate: () => Promise.reject(new Error('Refused')) };
  const { ctx, accountId, cloudRequests, addKey } = await setUp({ deviceModel });
  await addKey('gemini');

  await expect(suggestEdit(ctx, { accountId, passage, edit: 'fix' })).rejects.toThrow('Refused');
  expect(cloudRequests).toEqual([]);
});

test('an edit sends the words, without link addresses or any other key, to the chosen model', async () => {
  const { ctx, accountId, cloudRequests, addKey } = await setUp();
  await addKey('claude');
  await addKey('gemini');
  await saveCloudAccess(ctx, { provider: 'gemini', key: '', modelId: 'gemini-3.5-flash-lite' });
  await chooseAiProvider(ctx, { provider: 'gemini' });
  await suggestEdit(ctx, { accountId, passage, edit: 'shorten' });

  const [{ url, headers, data }] = cloudRequests;
  expect(url).toBe('/v1/models/gemini-3.5-flash-lite:generateContent');
  expect(headers['x-goog-api-key']).toBe(AI_KEYS.gemini);
  expect(headers.Authorization).toBeUndefined();
  expect(data).toContain('See teh plan');
  expect(data).not.toContain('private.example');
});

test('attaching, saving and publishing call no AI', async () => {
  const generate = jest.fn(sampleModel.generate);
  const { ctx, accountId, localId, cloudRequests, addKey } = await setUp({ deviceModel: { ...sampleModel, generate } });
  await addKey('gemini');

  for (const provider of ['device', 'gemini']) {
    await chooseAiProvider(ctx, { provider });
    const { images } = await addImages(ctx, { accountId, localId, sources: [ctx.photos.offer()] });
    await saveEdits(ctx, { localId, patch: { lexical: bodyFrom([imageNode({ src: assetSrc(images[0].id) })]) } });
    await publishPost(ctx, { localId });
    await ctx.engine.wake();
    expect(await ctx.db.all('SELECT siteStatus, queued FROM posts WHERE localId = ?', [localId])).toEqual([
      { siteStatus: 'published', queued: 0 },
    ]);
  }
  expect(generate).not.toHaveBeenCalled();
  expect(cloudRequests).toEqual([]);
});

test('the demo answers with a marked sample, and neither calls the chosen cloud nor loads the image', async () => {
  const { ctx, accountId, cloudRequests, addKey } = await setUp();
  await ctx.db.write((tx) => accounts.update(tx, { id: accountId }, { isDemo: true }));
  await addKey('gemini');
  await chooseAiProvider(ctx, { provider: 'gemini' });
  const forAi = jest.spyOn(ctx.photos, 'forAi');

  const answer = await suggestAltText(ctx, { accountId, src: 'https://blog.example/a.jpg', provider: 'gemini' });
  expect(answer).toMatchObject({ isSample: true, text: expect.stringMatching(/^Sample/) });
  expect(forAi).not.toHaveBeenCalled();
  expect(cloudRequests).toEqual([]);
});

test.each(['asset:unknown', '../SQLite/blog.db', 'file:///etc/hosts'])('%s is not read for a model', async (src) => {
  const { ctx, accountId, cloudRequests, addKey } = await setUp();
  await addKey('gemini');

  await expect(suggestAltText(ctx, { accountId, src, provider: 'gemini' })).rejects.toThrow('cannot be described');
  expect(cloudRequests).toEqual([]);
});

test('a key lives in the keychain alone, and removing it goes back to the phone', async () => {
  const { ctx, addKey } = await setUp();
  await expect(chooseAiProvider(ctx, { provider: 'claude' })).rejects.toThrow('no Claude key');
  await addKey('claude');
  await chooseAiProvider(ctx, { provider: 'claude' });

  expect(await ctx.keychain.get(ctx.settings.get().claudeKeyRef)).toBe(AI_KEYS.claude);
  expect(JSON.stringify([ctx.settings.get(), await readAiSetup(ctx)])).not.toContain(AI_KEYS.claude);

  await removeCloudKey(ctx, { provider: 'claude' });
  expect([...ctx.keychain.secrets.values()]).not.toContain(AI_KEYS.claude);
  expect(ctx.settings.get()).toMatchObject({ aiProvider: 'device', claudeKeyRef: null });
});
