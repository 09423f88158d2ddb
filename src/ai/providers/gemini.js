const SAFETY_STOPS = ['SAFETY', 'PROHIBITED_CONTENT', 'BLOCKLIST', 'SPII', 'RECITATION', 'IMAGE_SAFETY'];

export default {
  name: 'Gemini',
  baseUrl: 'https://generativelanguage.googleapis.com',
  defaultModelId: 'gemini-3.8-flash',
  keyPrefix: 'AIza',

  request: ({ key, modelId, maxTokens, instructions, text, image }) => ({
    // Only the beta API knows the "-latest" aliases and preview models.
    url: `/${/-latest$|-preview/.test(modelId) ? 'v1beta' : 'v1'}/models/${encodeURIComponent(modelId)}:generateContent`,
    headers: { 'x-goog-api-key': key },
    data: {
      systemInstruction: { parts: [{ text: instructions }] },
      contents: [
        {
          role: 'user',
          parts: [...(image ? [{ inlineData: { mimeType: image.mime, data: image.base64 } }] : []), { text }],
        },
      ],
      generationConfig: { maxOutputTokens: maxTokens },
    },
  }),

  readAnswer({ candidates, promptFeedback }) {
    const { content, finishReason } = candidates?.[0] ?? {};
    return {
      isBlocked: Boolean(promptFeedback?.blockReason) || SAFETY_STOPS.includes(finishReason),
      isComplete: finishReason === 'STOP',
      texts: (content?.parts ?? []).filter((part) => !part.thought).map((part) => part.text),
    };
  },

  reasonForBadRequest: (error) =>
    error?.details?.some(({ reason }) => reason === 'API_KEY_INVALID') ? 'bad-key' : null,
};
