import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

// Replies in the shapes that the makers document. Neither real service is ever called by a test.

export const AI_KEYS = { gemini: `AIza${'g'.repeat(35)}`, claude: `sk-ant-api03-${'c'.repeat(40)}` };

const geminiText = (text, finishReason) => ({
  status: 200,
  body: { candidates: [{ finishReason, content: { parts: [{ thought: true, text: 'Thinking' }, { text }] } }] },
});
const geminiError = (code, status, details) => ({
  status: code,
  body: { error: { code, status, message: status, details } },
});

const claudeText = (text, stopReason) => ({
  status: 200,
  body: {
    stop_reason: stopReason,
    content: [
      { type: 'thinking', thinking: 'Thinking' },
      { type: 'text', text },
    ],
  },
});
const claudeError = (status, type) => ({ status, body: { type: 'error', error: { type, message: type } } });

export const AI_REPLIES = {
  gemini: {
    answer: (text) => geminiText(text, 'STOP'),
    'cut-short': geminiText('Half an ans', 'MAX_TOKENS'),
    blocked: { status: 200, body: { promptFeedback: { blockReason: 'SAFETY' } } },
    'bad-key': geminiError(400, 'INVALID_ARGUMENT', [{ reason: 'API_KEY_INVALID' }]),
    quota: geminiError(429, 'RESOURCE_EXHAUSTED'),
    'unknown-model': geminiError(404, 'NOT_FOUND'),
    busy: geminiError(503, 'UNAVAILABLE'),
  },
  claude: {
    answer: (text) => claudeText(text, 'end_turn'),
    'cut-short': claudeText('Half an ans', 'max_tokens'),
    blocked: claudeText('', 'refusal'),
    'bad-key': claudeError(401, 'authentication_error'),
    quota: claudeError(429, 'rate_limit_error'),
    'unknown-model': claudeError(404, 'not_found_error'),
    busy: claudeError(529, 'overloaded_error'),
  },
};

/** A loopback server that records requests and answers each with `reply`, or hangs up when that is null. */
export async function startAiStandIn() {
  const standIn = { requests: [], reply: null };
  const server = createServer(async (request, response) => {
    standIn.requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    if (!standIn.reply) return request.socket.destroy();
    const { status, headers, body } = standIn.reply;
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(standIn, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  });
}
