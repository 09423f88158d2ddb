import { useSelector } from 'react-redux';

import { webImageUrl } from '../content/urls';
import { selectAccount } from '../store/sessionSlice';

/** `webImageUrl` for the blog that is showing. */
export default function useWebImage(src) {
  return useSelector((state) => webImageUrl(src, selectAccount(state)?.siteUrl));
}
