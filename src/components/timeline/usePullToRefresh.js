import { RefreshControl } from 'react-native';

import { useRefresh } from '../../hooks/usePull';
import useTheme from '../../hooks/useTheme';

/** The `refreshControl` of a list of posts or pages. */
export default function usePullToRefresh({ accountId, type }) {
  const { colors } = useTheme();
  const { pullDown, isPulledDown } = useRefresh(accountId, type);
  return (
    <RefreshControl refreshing={isPulledDown} onRefresh={pullDown} tintColor={colors.muted} colors={[colors.bar]} />
  );
}
