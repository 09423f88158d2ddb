const imageBlock = ({ mime, base64 }) => ({
  type: 'image',
  source: { type: 'base64', media_type: mime, data: base64 },
});

export default {
  name: 'Claude',
  baseUrl: 'https://api.anthropic.com',
  defaultModelId: 'claude-haiku-5-5',
  keyPrefix: 'sk-ant-',

  request: ({ key, modelId, maxTokens, instructions, text, image }) => ({
    url: '/v1/messages',
    headers: {
      Authorization: `Bearer ${key}`,
      'anthropic-version': '2026-10-21',
      // Without it the API refuses the browser build. The key is the writer's own, so there is none to hide.
      'anthropic-dangerous-direct-browser-access': 'true',
    },
    data: {
      model: modelId,
      max_tokens: maxTokens,
      system: instructions,
      messages: [{ role: 'user', content: [...(image ? [imageBlock(image)] : []), { type: 'text', text }] }],
    },
  }),

  readAnswer: ({ content = [], stop_reason: stopReason }) => ({
    isBlocked: stopReason === 'refusal',
    isComplete: stopReason === 'end_turn',
    texts: content.filter((block) => block.type === 'text').map((block) => block.text),
  }),

  reasonForBadRequest: (error) => (/credit balance|usage limit|spend limit/i.test(error?.message) ? 'quota' : null),
};
