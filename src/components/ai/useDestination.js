import { useSelector } from 'react-redux';

import { CLOUD_PROVIDERS } from '../../ai';
import { selectAccount, selectSettings } from '../../store/sessionSlice';

/** The name of the cloud model that a request would go to, or undefined when it would stay on the phone. */
export default function useDestination() {
  return useSelector((state) =>
    selectAccount(state)?.isDemo ? undefined : CLOUD_PROVIDERS[selectSettings(state).aiProvider]?.name,
  );
}
