import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { switchAccount } from '../../commands/accounts';
import { readShares } from '../../commands/shareInbox';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import useRead from '../../hooks/useRead';
import ShareSheet from './ShareSheet';

/** Offers each waiting share in turn, once there is a blog to put it in. */
export default function ShareHost() {
  const navigation = useContext(NavigationContainerRefContext);
  const { account } = useAccount();
  const { attempt } = useAction();
  const { toast } = useFeedback();
  const { data: shares = [] } = useRead(readShares, {}, ['shares']);
  const [putOff, setPutOff] = useState([]);
  const [added, setAdded] = useState(null);
  const share = shares.find(({ id, createdAt }) => !putOff.includes(id + createdAt));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && setPutOff([]));
    return () => subscription.remove();
  }, []);

  // A switch of account rebuilds the screens, so the editor opens only after that.
  const readyToOpen = added?.accountId === account?.id ? added : null;
  useEffect(() => {
    if (!readyToOpen) return undefined;
    const timer = setTimeout(() => {
      navigation.navigate('Editor', { localId: readyToOpen.localId });
      setAdded(null);
    });
    return () => clearTimeout(timer);
  }, [navigation, readyToOpen]);

  async function open(post) {
    if (post.accountId === account.id || (await attempt(switchAccount, post)).ok) setAdded(post);
  }

  function later() {
    setPutOff([...putOff, share.id + share.createdAt]);
    toast({ message: 'Kept for later', tone: 'info', action: { label: 'Show', onPress: () => setPutOff([]) } });
  }

  return share && account ? <ShareSheet key={share.id} share={share} onAdded={open} onLater={later} /> : null;
}
