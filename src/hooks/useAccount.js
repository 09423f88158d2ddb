import { useSelector } from 'react-redux';

import { selectAccess, selectAccount } from '../store/sessionSlice';

/** The account that is showing, with `isPro`, `hasPro`, `isLocked`, `isStaff` and `canAddBlog`. */
export default function useAccount() {
  return { account: useSelector(selectAccount), ...useSelector(selectAccess) };
}
