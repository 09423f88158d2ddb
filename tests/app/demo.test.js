import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import App from '../../App';
import '../../index';
import { removeDemo } from '../../src/commands/demo';
import { imageUri } from '../../src/commands/images';
import DemoFrame from '../../src/components/demo/DemoFrame';
import { assetIdOf } from '../../src/content';
import { posts } from '../../src/db/posts';
import { PICTURES } from '../../src/demo/sample/blocks';
import { getRuntime } from '../../src/runtime';
import store from '../../src/store';
import { sessionChanged } from '../../src/store/sessionSlice';
import { disk, pickNext } from '../support/app/mediaModules';
import { phone } from '../support/app/phone';
import { press } from '../support/app/press';
import { renderWithKit } from '../support/app/renderWithKit';
import { typeInBody } from '../support/app/webview';

// Jest bundles no pictures, so they are put where an installed app has them.
jest.mock('../../assets/demo', () => ({
  __esModule: true,
  default: new Proxy({}, { get: (_target, name) => `file:///bundle/${name}.jpg` }),
}));

afterAll(async () => (await getRuntime()).engine.stop());

test('in airplane mode the demo opens and publishes a photo, with no request and nothing in the keychain', async () => {
  for (const name of Object.keys(PICTURES))
    disk.set(`file:///bundle/${name}.jpg`, readFileSync(`assets/demo/${name}.jpg`));
  const ctx = await getRuntime();
  const hasPicture = async ({ thumbnail }) => disk.has(await imageUri(ctx, { assetId: assetIdOf(thumbnail) }));
  await render(<App />);
  await act(() => phone.setOnline(false));
  await press('Explore demo');
  await screen.findByText('First boat');
  expect(await hasPicture(await posts.find(ctx.db, { title: 'First boat' }))).toBe(true);

  await press('New post');
  await typeInBody('From the river.');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Aboard');
  await press('Post settings');
  pickNext('sideways-with-gps.jpg');
  await press('Choose cover');
  await screen.findByRole('button', { name: 'Remove cover' });
  await press('Done');
  await press('Publish');
  await press('Publish now');
  const published = () => posts.find(ctx.db, { title: 'Aboard', siteStatus: 'published' });
  await waitFor(async () => expect(await published()).toBeTruthy(), { timeout: 30_000 });
  expect(await hasPicture(await published())).toBe(true);
  expect(screen.queryByText('Offline — changes saved')).toBeNull();
  expect([phone.requests.length, phone.keychain.size]).toEqual([0, 0]);

  await act(() => removeDemo(ctx));
  await screen.findByLabelText('Site URL');
});

test('the banner takes over the status bar’s room, and comes and goes without remounting the screens', async () => {
  const onMount = jest.fn();
  function Below() {
    const { top, bottom } = useSafeAreaInsets();
    useEffect(() => void onMount(), []);
    return <Text>{`${top} and ${bottom}`}</Text>;
  }
  const show = (isDemo) => act(() => store.dispatch(sessionChanged({ accounts: [{ id: 'one', isDemo }] })));
  await renderWithKit(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <DemoFrame>
        <Below />
      </DemoFrame>
    </SafeAreaInsetsContext>,
    { store },
  );

  await show(true);
  expect(await screen.findByRole('button', { name: /nothing is sent/ })).toHaveStyle({ paddingTop: 59 });
  expect(screen.getByText('0 and 34')).toBeTruthy();
  await show(false);
  expect(screen.getByText('59 and 34')).toBeTruthy();
  expect(onMount).toHaveBeenCalledTimes(1);
});
