import { CLOUD_PROVIDERS, aiError, createCloudModel, phrasesToKeep, sampleModel, suggest } from '../ai';
import { assetIdOf } from '../content';
import { assets } from '../db/assets';
import { UserError } from '../utils/errors';
import { cloudAccess, readAiSetup } from './aiSettings';
import { requireAccount } from './gates';

/** Null when the choice is the phone's own model and it cannot do this. `provider` overrides Settings, for one request. */
async function modelFor(ctx, kind, { accountId, provider = ctx.settings.get().aiProvider }) {
  const { isDemo } = await requireAccount(ctx, accountId, { write: true });
  const deviceModel = ctx.deviceModel.supports(kind) ? ctx.deviceModel : null;
  if (isDemo) return deviceModel ?? sampleModel;
  if (provider === 'device') return deviceModel;

  const access = await cloudAccess(ctx, provider);
  if (!access.key) throw aiError('no-key', CLOUD_PROVIDERS[provider].name);
  return createCloudModel(CLOUD_PROVIDERS[provider], { ...access, transport: ctx.transport });
}

/** `{ text, modelName, isSample }`, or with no model `{ offers }`: the cloud providers that the writer could ask. */
async function answer(ctx, model, inputFor) {
  if (!model) return { offers: (await readAiSetup(ctx)).clouds.filter(({ hasKey }) => hasKey) };
  return { text: await suggest(model, await inputFor(model)), modelName: model.name, isSample: model === sampleModel };
}

async function imageAt(ctx, accountId, src) {
  if (/^https?:\/\//i.test(src)) return ctx.photos.forAi(src);
  const id = assetIdOf(src);
  const asset = id && (await assets.find(ctx.db, { id, accountId }));
  const location = asset?.localPath && (await ctx.files.exists(asset.localPath)) ? asset.localPath : asset?.remoteUrl;
  if (!location) throw new UserError('This image is not on the phone or the web, so it cannot be described.');
  return ctx.photos.forAi(location);
}

export async function suggestAltText(ctx, { src, ...choice }) {
  // The sample looks at nothing, so the demo fetches no image for it.
  const inputFor = async (model) => ({ image: model === sampleModel ? {} : await imageAt(ctx, choice.accountId, src) });
  return answer(ctx, await modelFor(ctx, 'image', choice), inputFor);
}

export async function suggestEdit(ctx, { passage, edit, ...choice }) {
  const input = { text: passage.text.trim(), edit, phrasesToKeep: phrasesToKeep(passage) };
  return answer(ctx, await modelFor(ctx, 'text', choice), () => input);
}
