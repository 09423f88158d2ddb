import { useCallback, useEffect, useState } from 'react';

import { readStanding } from '../../commands/openPost';
import { EmptyState, ErrorState, Header, Screen } from '../../components/common';
import PostEditor from '../../components/editor/PostEditor';
import useAccount from '../../hooks/useAccount';
import useOpenPost from '../../hooks/useOpenPost';
import useRead from '../../hooks/useRead';
import useScreenInFront from '../../hooks/useScreenInFront';

const NO_PARAMS = {};

function OpenPost({ navigation, asked, accountId, onStored }) {
  const { post, copy, edition, isMissing, error } = useOpenPost({
    accountId,
    localId: asked?.localId,
    type: asked?.type === 'page' ? 'page' : 'post',
    isWanted: Boolean(asked),
  });
  // The post as opened serves until the page is up, which a second read would delay.
  const [isPageReady, setIsPageReady] = useState(false);
  const { data: stored } = useRead(readStanding, isPageReady && post ? { localId: post.localId } : null, [
    'posts',
    'post_bodies',
    'outbox',
  ]);

  const storedId = stored?.localId;
  useEffect(() => {
    if (storedId) onStored(storedId);
  }, [onStored, storedId]);

  if (!error && !isMissing)
    return (
      <PostEditor
        key={edition}
        post={post}
        standing={stored ?? post}
        copy={copy}
        isNote={Boolean(asked?.note)}
        onReady={() => setIsPageReady(true)}
      />
    );
  return (
    <Screen header={<Header onBack={navigation.goBack} />} className="bg-surface">
      {error ? <ErrorState title="The post could not be opened" message={error.message} /> : null}
      {isMissing ? (
        <EmptyState
          icon="document-outline"
          title="This post is not here"
          message="It was deleted, or it belongs to another blog."
        />
      ) : null}
    </Screen>
  );
}

/**
 * The screen may be built ahead of time, and opens no post until it is first shown.
 * A new post's id goes into the route once it is stored, so that a reload comes back to it.
 * Any other change of route, as from a link, saves this post and opens that one.
 */
export default function EditorScreen({ navigation, route: { params = NO_PARAMS } }) {
  const { account } = useAccount();
  const isInFront = useScreenInFront();
  const [opening, setOpening] = useState({ count: 0, asked: null, params: null, storedId: null });
  if (!opening.asked) {
    if (isInFront) setOpening({ ...opening, asked: params, params });
  } else if (params !== opening.params) {
    const isSamePost = Boolean(params.localId) && [opening.storedId, opening.asked.localId].includes(params.localId);
    setOpening(
      isSamePost ? { ...opening, params } : { count: opening.count + 1, asked: params, params, storedId: null },
    );
  }

  const onStored = useCallback((storedId) => setOpening((last) => ({ ...last, storedId })), []);
  useEffect(() => {
    if (isInFront && opening.storedId && !opening.params.localId) navigation.setParams({ localId: opening.storedId });
  }, [isInFront, navigation, opening]);

  return (
    account && (
      <OpenPost
        key={opening.count}
        navigation={navigation}
        asked={opening.asked}
        accountId={account.id}
        onStored={onStored}
      />
    )
  );
}
