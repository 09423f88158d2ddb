import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, Platform, View } from 'react-native';

import useTheme from '../../hooks/useTheme';
import { spacing } from '../../styles';
import { EmptyState, ErrorState, Notice, Skeleton } from '../common';

const ROOM_FOR_FAB = 96;
const CONTENT = { padding: spacing.md, paddingBottom: ROOM_FOR_FAB };
const KEEP_TOP_IN_VIEW = { disabled: true };

const keyOf = (item) => item.id;
const Gap = () => <View className="h-2" />;

function Placeholder({ list, empty, messageOf }) {
  if (list.isLoading) return <Skeleton rows={5} />;
  return list.error ? <ErrorState message={messageOf(list.error)} onRetry={list.refresh} /> : <EmptyState {...empty} />;
}

/** Draws what `useSiteList` returns. `empty` is EmptyState's props; `messageOf(error)` words a failed fetch. */
export default function SiteList({ list, renderItem, empty, header, extraData, messageOf = (error) => error.message }) {
  const { colors } = useTheme();
  const { items, error, isFetching, isRefreshing, refresh, loadMore } = list;

  return (
    <FlashList
      data={items}
      extraData={extraData}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={KEEP_TOP_IN_VIEW}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View>
          {error && items.length ? (
            <Notice
              tone="warning"
              className="mb-3"
              message={`${messageOf(error)} This is the copy saved on this phone.`}
              action={{ label: 'Try again', onPress: refresh }}
            />
          ) : null}
          {header}
        </View>
      }
      ListEmptyComponent={<Placeholder list={list} empty={empty} messageOf={messageOf} />}
      ListFooterComponent={
        isFetching && items.length ? (
          <ActivityIndicator aria-label="Loading more" className="py-4" color={colors.muted} />
        ) : null
      }
    />
  );
}
