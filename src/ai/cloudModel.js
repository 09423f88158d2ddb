import { createPlainClient } from '../api/client';
import { aiError } from './errors';

const TIMEOUT_MS = 90_000;
// Thinking counts against this too.
const MAX_TOKENS = 8192;
const REASON_BY_STATUS = { 401: 'bad-key', 402: 'quota', 403: 'bad-key', 404: 'unknown-model', 429: 'quota' };

function refusal(provider, key, { status, data }) {
  if (status >= 500) return aiError('busy', provider.name);
  // A firewall or a hotel's sign-in page answers in HTML, and says nothing about the key.
  if (!data?.error) return aiError('offline', provider.name);

  const reason = REASON_BY_STATUS[status] ?? provider.reasonForBadRequest(data.error);
  if (reason) return aiError(reason, provider.name);
  return aiError('failed', provider.name, data.error.message?.replaceAll(key, '…').slice(0, 200));
}

/** A provider's model, on an axios instance that shares nothing with any site's. `transport` is an axios adapter. */
export function createCloudModel(provider, { key, modelId, transport, baseUrl = provider.baseUrl }) {
  const http = createPlainClient(transport, {
    baseURL: baseUrl,
    method: 'post',
    timeout: TIMEOUT_MS,
    maxRedirects: 0,
    transitional: { clarifyTimeoutError: true },
  });

  async function generate(prompt) {
    const response = await http(provider.request({ ...prompt, key, modelId, maxTokens: MAX_TOKENS })).catch((error) => {
      throw aiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline', provider.name);
    });
    const isAnswer = response.status === 200 && response.data && typeof response.data === 'object';
    if (!isAnswer) throw refusal(provider, key, response);

    const { isBlocked, isComplete, texts } = provider.readAnswer(response.data);
    if (isBlocked) throw aiError('blocked', provider.name);
    if (!isComplete) throw aiError('cut-short', provider.name);
    return texts.join('');
  }

  return { name: provider.name, generate };
}
