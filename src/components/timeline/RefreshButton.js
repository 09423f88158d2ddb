import { useRefresh } from '../../hooks/usePull';
import { IconButton } from '../common';

export default function RefreshButton({ accountId, type = 'post' }) {
  const { refresh, isRefreshing } = useRefresh(accountId, type);
  return (
    <IconButton
      icon={isRefreshing ? 'hourglass-outline' : 'refresh'}
      label="Refresh"
      aria-busy={isRefreshing}
      disabled={isRefreshing}
      onPress={refresh}
    />
  );
}
