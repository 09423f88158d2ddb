import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform, RefreshControl, ScrollView, View } from 'react-native';

import { labelOf } from '../../content/postFields';
import usePostActions from '../../hooks/usePostActions';
import usePostList from '../../hooks/usePostList';
import { useFirstPull, useRefresh } from '../../hooks/usePull';
import useAccount from '../../hooks/useAccount';
import useTheme from '../../hooks/useTheme';
import { ActionMenu, EmptyState, ErrorState, Fab, Skeleton } from '../common';
import MatchCount from './MatchCount';
import PostRow from './PostRow';
import PullProgress from './PullProgress';

const CONTENT = { paddingTop: 12, paddingBottom: 96 };
const FILL = { flexGrow: 1, paddingBottom: CONTENT.paddingBottom };
// Otherwise a new post would land above the top of the list, out of sight.
const FOLLOW_THE_TOP = { disabled: true };

// A browser takes any scroll for a drag, including the jump to the top while a search is being typed.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

// About one row past the screen: every further one is drawn again at each key of a search.
const DRAW_DISTANCE = 120;

const keyOf = (post) => post.localId;

/**
 * An account's posts, or with `type="page"` its pages, with their menus, empty states and the button for a new one.
 * `search`, `filters` and `sort` are as in commands/timeline.js; `onClear` drops the first two.
 */
export default function PostList({ accountId, type = 'post', search = '', filters = {}, sort, onClear }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { isLocked } = useAccount();
  const view = { accountId, type, search: search.trim(), filters, sort };
  const { rows, hasMore, viewKey, error, isLoading, reload, loadMore } = usePostList(view);
  const firstPull = useFirstPull(accountId, type);
  const { pullDown, isPulledDown } = useRefresh(accountId, type);
  const { menuFor } = usePostActions();
  const [menuId, setMenuId] = useState(null);
  const list = useRef(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey]);

  const open = useCallback(
    (screen, { localId }) => navigation.navigate(screen, screen === 'Outbox' ? undefined : { localId }),
    [navigation],
  );
  const showMenu = useCallback((post) => setMenuId(post.localId), []);
  const renderItem = useCallback(
    ({ item }) => <PostRow post={item} onOpen={open} onMenu={showMenu} />,
    [open, showMenu],
  );

  const isNarrowed = Boolean(view.search) || Object.values(filters).some(Boolean);
  const menuPost = menuId && rows?.find((post) => post.localId === menuId);
  const create = {
    label: `New ${type}`,
    onPress: () =>
      isLocked
        ? navigation.navigate('Upgrade', { reason: 'This blog is read-only without Pro.' })
        : navigation.navigate('Editor', type === 'page' ? { type } : {}),
  };
  const refreshControl = (
    <RefreshControl refreshing={isPulledDown} onRefresh={pullDown} tintColor={colors.muted} colors={[colors.bar]} />
  );

  const isSettled = rows && !isLoading && firstPull.isComplete !== undefined && !firstPull.isRunning;
  const isBlank = isSettled && !error && !rows.length && !isNarrowed;

  function withoutRows() {
    if (error) return <ErrorState message={error.message} onRetry={reload} />;
    if (rows && isNarrowed) {
      const message = firstPull.isComplete
        ? 'Try fewer words or fewer filters.'
        : `Some ${type}s have not been downloaded yet.`;
      const action = onClear && { label: 'Clear search and filters', kind: 'outlined', onPress: onClear };
      return <EmptyState icon="search-outline" title="Nothing matches" message={message} action={action} />;
    }
    if (!isBlank) return <Skeleton rows={5} className="px-4 pt-3" />;
    const message = firstPull.isComplete
      ? 'Whatever you write is saved on this phone first, online or not.'
      : `The site's ${type}s have not been downloaded yet. You can start writing now.`;
    return <EmptyState icon="create-outline" title={`No ${type}s yet`} message={message} action={create} />;
  }

  return (
    <View className="w-full max-w-[720px] flex-1 self-center">
      <PullProgress accountId={accountId} type={type} className="px-4 pb-1 pt-3" />
      {rows?.length && !error ? (
        <FlashList
          ref={list}
          data={rows}
          keyExtractor={keyOf}
          renderItem={renderItem}
          // A hidden list has no height in a browser, so it is always at its end.
          onEndReached={() => navigation.isFocused() && loadMore()}
          onEndReachedThreshold={1}
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={FOLLOW_THE_TOP}
          ListHeaderComponent={
            isNarrowed ? <MatchCount view={view} listed={rows.length} hasMore={hasMore} isLoading={isLoading} /> : null
          }
          contentContainerStyle={CONTENT}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={DISMISS_KEYBOARD}
          refreshControl={refreshControl}
        />
      ) : (
        <ScrollView contentContainerStyle={FILL} keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
          {withoutRows()}
        </ScrollView>
      )}
      {isBlank ? null : <Fab {...create} />}
      {menuPost ? (
        <ActionMenu visible title={labelOf(menuPost)} actions={menuFor(menuPost)} onClose={() => setMenuId(null)} />
      ) : null}
    </View>
  );
}
