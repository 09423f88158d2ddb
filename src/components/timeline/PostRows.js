import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { labelOf } from '../../content/postFields';
import usePostActions from '../../hooks/usePostActions';
import { ActionMenu } from '../common';
import MatchCount from './MatchCount';
import { isNarrowed } from './postLabels';
import PostRow from './PostRow';
import usePullToRefresh from './usePullToRefresh';

export const ROOM_FOR_FAB = 96;
const CONTENT = { paddingTop: 12, paddingBottom: ROOM_FOR_FAB };
// Otherwise a new post would land above the top of the list, out of sight.
const FOLLOW_THE_TOP = { disabled: true };

// A browser takes any scroll for a drag, including the jump to the top while a search is being typed.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

// About one row past the screen: every further one is drawn again at each key of a search.
const DRAW_DISTANCE = 120;

const keyOf = (post) => post.localId;

/** A list that usePostList has read, with each row's menu. A key in the search field does not redraw it; the result does. */
function PostRows({ list, onEndReached }) {
  const { view, rows } = list;
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh(view);
  const { menuFor } = usePostActions();
  const [menuId, setMenuId] = useState(null);
  const scroller = useRef(null);

  const viewKey = JSON.stringify(view);
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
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
  const menuPost = menuId && rows.find((post) => post.localId === menuId);

  return (
    <>
      <FlashList
        ref={scroller}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderItem}
        onEndReached={() => onEndReached(list)}
        onEndReachedThreshold={1}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        ListHeaderComponent={isNarrowed(view) ? <MatchCount list={list} /> : null}
        contentContainerStyle={CONTENT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={DISMISS_KEYBOARD}
        refreshControl={refreshControl}
      />
      {menuPost ? (
        <ActionMenu visible title={labelOf(menuPost)} actions={menuFor(menuPost)} onClose={() => setMenuId(null)} />
      ) : null}
    </>
  );
}

export default memo(PostRows);
