import { CLOUD_PROVIDERS, aiError, parseKey, parseModelId } from '../ai';

const keyRefSetting = (provider) => `${provider}KeyRef`;
const modelSetting = (provider) => `${provider}Model`;

/** A cloud provider's key (null when this phone has none) and model id. */
export async function cloudAccess({ settings, keychain }, provider) {
  const { [keyRefSetting(provider)]: keyRef, [modelSetting(provider)]: modelId } = settings.get();
  return {
    key: keyRef ? await keychain.get(keyRef) : null,
    modelId: modelId ?? CLOUD_PROVIDERS[provider].defaultModelId,
  };
}

/** What Settings shows. The keys themselves stay out of it. */
export async function readAiSetup(ctx) {
  const clouds = Object.entries(CLOUD_PROVIDERS).map(async ([id, { name, defaultModelId }]) => {
    const { key, modelId } = await cloudAccess(ctx, id);
    return { id, name, modelId, defaultModelId, hasKey: Boolean(key) };
  });
  return { deviceEdits: ctx.deviceModel.supports('text'), clouds: await Promise.all(clouds) };
}

export async function chooseAiProvider(ctx, { provider }) {
  if (provider !== 'device' && !(await cloudAccess(ctx, provider)).key) {
    throw aiError('no-key', CLOUD_PROVIDERS[provider].name);
  }
  await ctx.settings.update({ aiProvider: provider });
}

/** An empty `key` keeps the saved one. Nothing is sent to check it, and saving one does not choose its provider. */
export async function saveCloudAccess(ctx, { provider, key, modelId = '' }) {
  const keyRef = `ai.${provider}`;
  const newKey = parseKey(provider, key.trim() || (await cloudAccess(ctx, provider)).key || '');
  const changes = { [keyRefSetting(provider)]: keyRef, [modelSetting(provider)]: parseModelId(modelId) };
  await ctx.keychain.set(keyRef, newKey);
  await ctx.settings.update(changes);
}

export async function removeCloudKey({ settings, keychain }, { provider }) {
  const { [keyRefSetting(provider)]: keyRef, aiProvider } = settings.get();
  if (keyRef) await keychain.remove(keyRef);
  await settings.update({
    [keyRefSetting(provider)]: null,
    aiProvider: aiProvider === provider ? 'device' : aiProvider,
  });
}
