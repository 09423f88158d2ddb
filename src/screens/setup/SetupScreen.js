import { Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Screen } from '../../components/common';
import ConnectForm from '../../components/setup/ConnectForm';
import SetupIntro from '../../components/setup/SetupIntro';
import useFeedback from '../../hooks/useFeedback';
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
  const { toast } = useFeedback();
  const account = useSelector(selectAccounts).find(({ id, isDemo }) => id === route.params?.accountId && !isDemo);

  function finish() {
    if (account) toast({ message: `${account.name} is reconnected` });
    // A change of account has already taken this screen away.
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
  }

  return (
    <Screen scheme="navy" scroll className="w-full max-w-md self-center px-6">
      <SetupIntro {...introFor(route, account)} onBack={route.name === 'Connect' ? navigation.goBack : undefined} />
      <ConnectForm key={account?.id} account={account} onDone={finish} />
      <AppText variant="caption" className="mt-auto text-center">
        No account and no tracking. {WHERE_KEYS_LIVE}
      </AppText>
    </Screen>
  );
}
