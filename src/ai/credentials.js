import { fieldError } from '../utils/errors';
import { CLOUD_PROVIDERS } from './providers';

const INVISIBLE = /[\s\u200b-\u200f\u2060]/g;
const GHOST_KEY = /^[0-9a-f]{24}:[0-9a-f]{64}$/i;

/** A pasted key, cleaned. Throws for one that belongs to another service, so that it is never sent to this one. */
export function parseKey(providerId, typed) {
  const key = typed
    .replace(INVISIBLE, '')
    .replace(/^(export)?[A-Z_]+_KEY=/, '')
    .replace(/^["'“‘`]|["'”’`]$/g, '');
  const provider = CLOUD_PROVIDERS[providerId];
  const owner = Object.values(CLOUD_PROVIDERS).find(({ keyPrefix }) => key.startsWith(keyPrefix));

  if (!key) throw fieldError('key', `Paste your ${provider.name} API key.`);
  if (GHOST_KEY.test(key)) throw fieldError('key', `That is a key for your site, not for ${provider.name}.`);
  if (owner && owner !== provider) throw fieldError('key', `That is a ${owner.name} key, not a ${provider.name} key.`);
  if (!/^[\w.-]{20,512}$/.test(key))
    throw fieldError('key', `That is not a whole ${provider.name} API key. Copy it again.`);
  return key;
}

/** A typed model id, or null for the provider's default. */
export function parseModelId(typed) {
  const modelId = typed.trim().replace(/^models\//, '');
  if (!modelId) return null;
  if (Object.values(CLOUD_PROVIDERS).some(({ keyPrefix }) => modelId.startsWith(keyPrefix))) {
    throw fieldError('modelId', 'That is an API key, not a model id.');
  }
  if (!/^[a-z0-9][\w.-]{0,79}$/i.test(modelId))
    throw fieldError('modelId', 'A model id has only letters, digits, dots and dashes.');
  return modelId.toLowerCase();
}
