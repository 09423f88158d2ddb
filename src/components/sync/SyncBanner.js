import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { readOnlyNotice } from '../../commands/gates';
import { readOutbox } from '../../commands/outbox';
import useAccount from '../../hooks/useAccount';
import useRead from '../../hooks/useRead';
import { selectIsOffline, selectSync } from '../../store/syncSlice';
import { countOf } from '../../utils/text';
import { Banner } from '../common';

const PROBLEMS = {
  intercepted: 'A Wi-Fi sign-in page or a firewall is answering in place of the site — changes saved',
  moved: 'Requests to the site are being redirected — changes saved',
  clock: "The site refuses this phone's date and time — changes saved",
};

/** The one thing about sending that the writer most needs to know, leading to where it is dealt with. */
export default function SyncBanner() {
  const navigation = useNavigation();
  const { account, isLocked } = useAccount();
  const isOffline = useSelector((state) => selectIsOffline(state, account));
  const problem = useSelector((state) => selectSync(state, account?.id).problem);
  const { data } = useRead(readOutbox, account && { accountId: account.id }, ['outbox', 'posts']);
  if (!account) return null;

  const posts =
    data?.entries.filter((entry) => entry.postLocalId && !(entry.kind === 'delete' && !entry.attempts)) ?? [];
  const troubled = posts.filter((entry) => entry.blocker.state !== 'waiting').length + (data?.notices.length ?? 0);
  const toOutbox = { onPress: () => navigation.navigate('Outbox') };
  const banners = [];

  if (account.needsReconnect) {
    const onPress = () => navigation.navigate('Connect', { accountId: account.id });
    banners.push({ tone: 'danger', icon: 'key-outline', message: 'Reconnect needed — your posts are kept', onPress });
  } else if (isOffline || problem) {
    const message = isOffline ? 'Offline — changes saved' : PROBLEMS[problem];
    const actionLabel = posts.length ? `${posts.length} waiting` : undefined;
    banners.push({ icon: 'cloud-offline-outline', message, actionLabel, ...toOutbox });
  } else if (posts.length && !troubled) {
    banners.push({
      tone: 'info',
      icon: 'cloud-upload-outline',
      message: `${countOf(posts.length, 'post')} in the outbox`,
      ...toOutbox,
    });
  }
  if (troubled) {
    banners.push({
      tone: 'danger',
      message: `${countOf(troubled, 'post needs', 'posts need')} your attention`,
      ...toOutbox,
    });
  }
  if (isLocked) {
    const onPress = () => navigation.navigate('Upgrade');
    banners.push({ icon: 'lock-closed-outline', message: readOnlyNotice(), onPress });
  }
  return banners.map((banner) => <Banner key={banner.message} {...banner} />);
}
