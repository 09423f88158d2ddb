import { TurboModuleRegistry } from 'react-native';

import { aiError } from '../ai/errors';

const NAME = 'The on-device model';

// The native half of @react-native-ai/apple. Its JavaScript exports this same object, with a megabyte that is not needed.
const appleModel = () => TurboModuleRegistry.get('NativeAppleLLM');

export default {
  name: NAME,

  /** Apple Intelligence, where it is switched on. The library passes it text only. */
  supports: (kind) => kind === 'text' && Boolean(appleModel()?.isAvailable()),

  async generate({ instructions, text }) {
    const messages = [
      { role: 'system', content: instructions },
      { role: 'user', content: text },
    ];
    try {
      // No token limit is set: the model would stop at one without saying so.
      const parts = await appleModel().generateText(messages, {});
      return parts.map((part) => part.text ?? '').join('');
    } catch (error) {
      throw error.code === 'MODEL_UNAVAILABLE' ? aiError('unsupported') : aiError('failed', NAME, error.message);
    }
  },
};
