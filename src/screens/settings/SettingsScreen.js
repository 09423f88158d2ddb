import Constants from 'expo-constants';

import AiSettingsSection from '../../components/ai/AiSettingsSection';
import { AppText, Header, Screen } from '../../components/common';
import DemoSettingsSection from '../../components/demo/DemoSettingsSection';
import BlogsSection from '../../components/settings/BlogsSection';
import DisconnectButton from '../../components/settings/DisconnectButton';
import PrivacySection from '../../components/settings/PrivacySection';
import ProSection from '../../components/settings/ProSection';
import ThisBlogSection from '../../components/settings/ThisBlogSection';
import SyncBanner from '../../components/sync/SyncBanner';
import useAccount from '../../hooks/useAccount';

export default function SettingsScreen() {
  const { account } = useAccount();
  if (!account) return null;

  const header = (
    <>
      <Header title="Settings" />
      <SyncBanner />
    </>
  );

  return (
    <Screen scroll header={header}>
      <BlogsSection />
      <ThisBlogSection />
      <DemoSettingsSection />
      <AiSettingsSection />
      <ProSection />
      <PrivacySection />
      {!account.isDemo && <DisconnectButton account={account} />}
      <AppText variant="caption" className="text-center">
        Blog Publishing Editor {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
