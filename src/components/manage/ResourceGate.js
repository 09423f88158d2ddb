import { useNavigation } from '@react-navigation/native';

import useAccount from '../../hooks/useAccount';
import { EmptyState, Header, Screen } from '../common';
import ProPrompt from '../pro/ProPrompt';

/** Calls `children(account)` if `source` exists and may be shown. A link can lead here past the Manage tab. */
export default function ResourceGate({ source, children }) {
  const navigation = useNavigation();
  const { account, isPro } = useAccount();
  if (!account) return null;
  if (source && isPro) return children(account);
  return (
    <Screen scroll header={<Header title={source?.title ?? 'Manage'} onBack={navigation.goBack} />}>
      {source ? (
        <ProPrompt feature={source.pro} />
      ) : (
        <EmptyState icon="help-outline" title="Nothing here" message="Go back and choose from Manage." />
      )}
    </Screen>
  );
}
