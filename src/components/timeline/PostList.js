import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';

import { readOnlyNotice } from '../../commands/gates';
import useAccount from '../../hooks/useAccount';
import usePostList from '../../hooks/usePostList';
import { useFirstPull, useRefresh } from '../../hooks/usePull';
import { Banner, EmptyState, ErrorState, Fab, Skeleton } from '../common';
import { isNarrowed } from './postLabels';
import PostRows, { ROOM_FOR_FAB } from './PostRows';
import PullProgress from './PullProgress';
import usePullToRefresh from './usePullToRefresh';

const FILL = { flexGrow: 1, paddingBottom: ROOM_FOR_FAB };

/**
 * An account's posts, or with `type="page"` its pages, with their empty states and the button for a new one.
 * `search`, `filters` and `sort` are as in commands/timeline.js; `onClear` drops the first two.
 */
export default function PostList({ accountId, type = 'post', search = '', filters = {}, sort, onClear }) {
  const navigation = useNavigation();
  const { isLocked } = useAccount();
  const view = { accountId, type, search: search.trim(), filters, sort };
  const { list, error, reload, extend } = usePostList(view);
  const firstPull = useFirstPull(accountId, type);
  const { refresh } = useRefresh(accountId, type);
  const refreshControl = usePullToRefresh(view);

  const create = {
    label: `New ${type}`,
    onPress: () =>
      isLocked
        ? navigation.navigate('Upgrade', { reason: readOnlyNotice() })
        : navigation.navigate('Editor', type === 'page' ? { type } : {}),
  };

  const isKnown = list && (list.rows.length > 0 || firstPull.isComplete !== undefined);
  const isBlank = isKnown && firstPull.isComplete && !error && !list.rows.length && !isNarrowed(list.view);

  function withoutRows() {
    if (error) return <ErrorState message={error.message} onRetry={reload} />;
    if (list && isNarrowed(list.view)) {
      const message = firstPull.isComplete
        ? 'Try fewer words or fewer filters.'
        : `Some ${type}s have not been downloaded yet.`;
      const action = onClear && { label: 'Clear search and filters', kind: 'outlined', onPress: onClear };
      return <EmptyState icon="search-outline" title="Nothing matches" message={message} action={action} />;
    }
    if (firstPull.failure) {
      const message = `${firstPull.failure} You can write in the meantime.`;
      return <ErrorState title={`The site's ${type}s are not here yet`} message={message} onRetry={refresh} />;
    }
    if (!isBlank) return <Skeleton rows={5} className="px-4 pt-3" />;
    const message = 'Whatever you write is saved on this phone first, online or not.';
    return <EmptyState icon="create-outline" title={`No ${type}s yet`} message={message} action={create} />;
  }

  return (
    <View className="w-full max-w-[720px] flex-1 self-center">
      {firstPull.failure && list?.rows.length ? (
        <Banner
          icon="cloud-download-outline"
          message={`Some ${type}s are not here yet. ${firstPull.failure}`}
          actionLabel="Try again"
          onPress={refresh}
        />
      ) : null}
      <PullProgress accountId={accountId} type={type} className="px-4 pb-1 pt-3" />
      {list?.rows.length && !error ? (
        <PostRows list={list} onEndReached={extend} />
      ) : (
        <ScrollView contentContainerStyle={FILL} keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
          {withoutRows()}
        </ScrollView>
      )}
      {(isKnown || error) && !isBlank ? <Fab {...create} /> : null}
    </View>
  );
}
