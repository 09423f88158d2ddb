import { Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Screen } from '../../components/common';
import ConnectForm from '../../components/setup/ConnectForm';
import SetupIntro from '../../components/setup/SetupIntro';
import WaitingShareNotice from '../../components/share/WaitingShareNotice';
import { selectAccounts } from '../../store/sessionSlice';

const WHERE_KEYS_LIVE = Platform.select({
  web: 'A browser keeps your keys only until this tab is closed.',
  default: "Your keys stay in this phone's keychain.",
});

function introFor(route, account) {
  if (account) {
    return { title: `Reconnect ${account.name}`, message: 'Your posts are kept, and carry on with the new key.' };
  }
  return route.name === 'Setup'
    ? { title: 'Blog Editor', message: 'Write anywhere. Publish to your Ghost site once you are online.' }
    : { title: 'Add a blog', message: 'Its posts and keys are kept apart from the others.' };
}

/** First launch, and also the Connect route: another blog, or with `accountId` new credentials for one. */
export default function SetupScreen({ navigation, route }) {
  const account = useSelector(selectAccounts).find(({ id, isDemo }) => id === route.params?.accountId && !isDemo);

  return (
    <Screen scheme="navy" scroll className="w-full max-w-md self-center px-6">
      <SetupIntro {...introFor(route, account)} onBack={route.name === 'Connect' ? navigation.goBack : undefined} />
      {route.name === 'Setup' && <WaitingShareNotice />}
      <ConnectForm key={account?.id} account={account} />
      <AppText variant="caption" className="mt-auto text-center">
        No account and no tracking. {WHERE_KEYS_LIVE}
      </AppText>
    </Screen>
  );
}
