import { inspect } from 'node:util';

import { CLOUD_PROVIDERS, createCloudModel, parseKey, parseModelId, suggest } from '../../../src/ai';
import { AI_KEYS, AI_REPLIES, startAiStandIn } from '../../support/aiStandIn';

const IMAGE = { base64: 'cGl4ZWxz', mime: 'image/jpeg' };
const EDIT = { text: 'Teh cat', edit: 'fix' };

let standIn;
beforeAll(async () => (standIn = await startAiStandIn()));
afterAll(() => standIn.stop());
beforeEach(() => (standIn.requests.length = 0));

const modelOf = (id, modelId = CLOUD_PROVIDERS[id].defaultModelId) =>
  createCloudModel(CLOUD_PROVIDERS[id], { key: AI_KEYS[id], modelId, baseUrl: standIn.url });

test('Gemini gets the image inline and the key in a header', async () => {
  standIn.reply = AI_REPLIES.gemini.answer('"A red\nbicycle."\n');
  expect(await suggest(modelOf('gemini'), { image: IMAGE })).toBe('A red bicycle.');

  const [{ url, headers, body }] = standIn.requests;
  expect(url).toBe('/v1/models/gemini-3.8-flash:generateContent');
  expect(headers['x-goog-api-key']).toBe(AI_KEYS.gemini);
  expect(body.contents[0].parts[0]).toEqual({ inlineData: { mimeType: 'image/jpeg', data: IMAGE.base64 } });
});

test("Gemini's aliases go to the beta API", async () => {
  standIn.reply = AI_REPLIES.gemini.answer('The cat');
  await suggest(modelOf('gemini', 'gemini-flash-latest'), EDIT);
  expect(standIn.requests[0].url).toBe('/v1beta/models/gemini-flash-latest:generateContent');
});

test('Claude gets the passage apart from the instructions, and the key in a header', async () => {
  standIn.reply = AI_REPLIES.claude.answer('The cat');
  expect(await suggest(modelOf('claude'), { ...EDIT, phrasesToKeep: ['cat'] })).toBe('The cat');

  const [{ url, headers, body }] = standIn.requests;
  expect(url).toBe('/v1/messages');
  expect(headers.authorization).toBe(`Bearer ${AI_KEYS.claude}`);
  expect(body.system).toContain('["cat"]');
  expect(body.messages).toEqual([{ role: 'user', content: [{ type: 'text', text: 'Teh cat' }] }]);
});

describe.each(['gemini', 'claude'])('%s', (id) => {
  const replies = {
    ...AI_REPLIES[id],
    empty: AI_REPLIES[id].answer(' \n'),
    offline: null,
    failed: { status: 400, body: { error: { message: `Cannot use ${AI_KEYS[id]} here.` } } },
  };

  test.each(['bad-key', 'quota', 'blocked', 'cut-short', 'unknown-model', 'busy', 'empty', 'offline', 'failed'])(
    '%s gets its own message, which does not hold the key',
    async (reason) => {
      standIn.reply = replies[reason];
      const error = await suggest(modelOf(id), EDIT).catch((thrown) => thrown);
      expect(error).toMatchObject({ code: `ai-${reason}`, message: expect.stringContaining(CLOUD_PROVIDERS[id].name) });
      expect(inspect(error, { depth: null })).not.toContain(AI_KEYS[id]);
      expect(standIn.requests).toHaveLength(1);
    },
  );

  test.each([200, 403])("a firewall's page with status %i is neither an answer nor a bad key", async (status) => {
    standIn.reply = { status, body: '<html>Sign in to the Wi-Fi</html>' };
    await expect(suggest(modelOf(id), EDIT)).rejects.toMatchObject({ code: 'ai-offline' });
  });
});

test('a passage that is itself a quotation keeps its quotation marks', async () => {
  standIn.reply = AI_REPLIES.claude.answer('“The cat”');
  expect(await suggest(modelOf('claude'), { text: '“Teh cat”', edit: 'fix' })).toBe('“The cat”');
});

test('a passage past the limit is refused before anything is sent', async () => {
  await expect(suggest(modelOf('gemini'), { text: 'a'.repeat(6001), edit: 'fix' })).rejects.toThrow('6000 characters');
  expect(standIn.requests).toEqual([]);
});

describe('what the writer pastes', () => {
  const key = AI_KEYS.gemini;

  test.each([` ${key}\n`, `"${key}"`, `“${key}”`, `\u200b${key}`, `export GEMINI_API_KEY='${key}'`])(
    '%j is the key',
    (typed) => expect(parseKey('gemini', typed)).toBe(key),
  );

  test.each([
    ['', 'Paste your Gemini'],
    [AI_KEYS.claude, 'is a Claude key'],
    [`${'a'.repeat(24)}:${'b'.repeat(64)}`, 'key for your site'],
    ['AIza…gggg', 'not a whole'],
  ])('%j is refused as a Gemini key', (typed, message) => expect(() => parseKey('gemini', typed)).toThrow(message));

  test('a model id is cleaned, and can be neither a path nor a key', () => {
    expect(parseModelId(' models/Gemini-3.5-flash-lite ')).toBe('gemini-3.5-flash-lite');
    expect(parseModelId(' ')).toBeNull();
    expect(() => parseModelId('../files')).toThrow('only letters');
    expect(() => parseModelId(key)).toThrow('API key');
  });
});
