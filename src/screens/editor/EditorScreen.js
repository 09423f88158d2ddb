import { useCallback, useEffect, useState } from 'react';

import { readStanding } from '../../commands/openPost';
import { ErrorState, Header, Screen } from '../../components/common';
import MissingPost from '../../components/editor/MissingPost';
import PostEditor from '../../components/editor/PostEditor';
import useAccount from '../../hooks/useAccount';
import useOpenPost from '../../hooks/useOpenPost';
import useRead from '../../hooks/useRead';
import useSaveBeforeLeaving from '../../hooks/useSaveBeforeLeaving';
import useScreenInFront from '../../hooks/useScreenInFront';

const NO_PARAMS = {};

/** `onReplace` is given while another post is asked for, and is told whether this one lets go. */
function OpenPost({ navigation, asked, accountId, onStored, onReplace }) {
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

  const mayLeave = useSaveBeforeLeaving(post?.localId, copy);
  useEffect(() => {
    let isCurrent = true;
    if (onReplace) mayLeave().then((isAllowed) => isCurrent && onReplace(isAllowed));
    return () => void (isCurrent = false);
  }, [mayLeave, onReplace]);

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
      {isMissing ? <MissingPost /> : null}
    </Screen>
  );
}

/**
 * The screen may be built ahead of time, and opens no post until it is first shown.
 * A new post's id goes into the route once it is stored, so that a reload comes back to it.
 * Any other change of route, as from a link, leaves this post as Back would and opens that one.
 */
export default function EditorScreen({ navigation, route: { params = NO_PARAMS } }) {
  const { account } = useAccount();
  const isInFront = useScreenInFront();
  const [opening, setOpening] = useState({ count: 0, asked: null, params: null, storedId: null });
  if (!opening.asked) {
    if (isInFront) setOpening({ ...opening, asked: params, params });
  } else if (params !== opening.params) {
    const isSamePost = Boolean(params.localId) && [opening.storedId, opening.asked.localId].includes(params.localId);
    if (isSamePost) setOpening({ ...opening, params });
  }

  const isOutdated = Boolean(opening.asked) && params !== opening.params;
  const onReplace = useCallback(
    (isAllowed) =>
      isAllowed
        ? setOpening(({ count }) => ({ count: count + 1, asked: params, params, storedId: null }))
        : navigation.replaceParams(opening.params),
    [navigation, opening.params, params],
  );

  const onStored = useCallback((storedId) => setOpening((last) => ({ ...last, storedId })), []);
  useEffect(() => {
    if (isInFront && !isOutdated && opening.storedId && !opening.params.localId)
      navigation.setParams({ localId: opening.storedId });
  }, [isInFront, isOutdated, navigation, opening]);

  return (
    account && (
      <OpenPost
        key={opening.count}
        navigation={navigation}
        asked={opening.asked}
        accountId={account.id}
        onStored={onStored}
        onReplace={isOutdated ? onReplace : null}
      />
    )
  );
}
