import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readHistory } from '../../src/commands/history';
import { connectSite } from '../../src/commands/connect';
import { pickImages } from '../../src/commands/images';
import { createDraft } from '../../src/commands/saveEdits';
import AiEditSheet from '../../src/components/ai/AiEditSheet';
import AltTextAssist from '../../src/components/ai/AltTextAssist';
import { assetSrc, bodyFrom, paragraphsFrom } from '../../src/content';
import { accounts } from '../../src/db/accounts';
import { getRuntime } from '../../src/runtime';
import store from '../../src/store';
import { sessionChanged } from '../../src/store/sessionSlice';
import { pickNext } from '../support/app/mediaModules';
import { phone } from '../support/app/phone';
import { press } from '../support/app/press';
import { renderWithKit } from '../support/app/renderWithKit';
import { startStandIn } from '../support/standIn';

jest.mock('../../src/platform/deviceModel', () => ({
  __esModule: true,
  default: require('../../src/ai').sampleModel,
}));

let standIn;
let ctx;
let post;

const button = (name) => screen.findByRole('button', { name });

beforeAll(async () => {
  standIn = await startStandIn();
  ctx = await getRuntime();
  const accountId = await connectSite(ctx, { siteUrl: standIn.url, adminKey: standIn.adminKey });
  await ctx.engine.pull(accountId);
  ctx.engine.stop();
  const fields = { lexical: bodyFrom(paragraphsFrom('Teh cat')) };
  post = { accountId, localId: await createDraft(ctx, { accountId, fields }) };
  store.dispatch(sessionChanged({ accounts: await accounts.list(ctx.db), settings: ctx.settings.get() }));
});

afterAll(() => standIn.close());

test('Acceptance check 8: AI default is local', async () => {
  pickNext('sideways-with-gps.jpg');
  const { images } = await pickImages(ctx, post);
  const onKeep = jest.fn();
  await renderWithKit(<AltTextAssist src={assetSrc(images[0].id)} onKeep={onKeep} />, { store });
  phone.requests.length = 0;

  await press('Suggest alt text');
  for (const name of ['Keep', 'Edit', 'Discard']) await button(name);
  expect(onKeep).not.toHaveBeenCalled();

  await press('Edit');
  await fireEvent.changeText(screen.getByLabelText('Your wording'), 'Red\nover blue ');
  await press('Keep');
  expect(onKeep.mock.calls).toEqual([['Red over blue']]);
  expect(phone.requests).toEqual([]);
});

async function askForEdit(replacePassage) {
  const onClose = jest.fn();
  const getPassage = async () => ({ token: 7, html: '<b>Teh cat</b>' });
  const props = { localId: post.localId, getPassage, replacePassage, onClose };
  await renderWithKit(<AiEditSheet visible {...props} />, { store });
  await press('Clarify');
  return onClose;
}

test('the old version is in History before a kept edit replaces it', async () => {
  const replaced = [];
  const onClose = await askForEdit(async (token, html) =>
    replaced.push({ token, html, history: await readHistory(ctx, post) }),
  );
  await press('Keep');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(replaced).toMatchObject([
    { token: 7, html: expect.stringMatching(/^<b>Sample edit.*<\/b>$/), history: [{ reason: 'ai' }] },
  ]);
});

test('an edit is refused when its text changed meanwhile, and Discard replaces nothing', async () => {
  const replacePassage = jest.fn(async () => false);
  const onClose = await askForEdit(replacePassage);
  await press('Keep');
  await screen.findByText(/has changed since you asked/);
  expect(onClose).not.toHaveBeenCalled();

  await press('Discard');
  expect(onClose).toHaveBeenCalled();
  expect(replacePassage).toHaveBeenCalledTimes(1);
});
