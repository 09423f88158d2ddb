import { readStanding } from '../../commands/openPost';
import useAccount from '../../hooks/useAccount';
import useRead from '../../hooks/useRead';
import { ErrorState, Header, Screen } from '../common';
import MissingPost from './MissingPost';

/** For a screen about one post, since a link may name a post that is gone or is another blog's. */
export default function withOwnPost(PostScreen) {
  return function OwnPost({ navigation, route }) {
    const { account } = useAccount();
    const { data: post, error, isLoading, reload } = useRead(readStanding, { localId: route.params.localId });
    if (isLoading) return null;
    if (post && post.accountId === account?.id) return <PostScreen navigation={navigation} route={route} />;
    return (
      <Screen header={<Header onBack={navigation.goBack} />}>
        {error ? <ErrorState message={error.message} onRetry={reload} /> : <MissingPost />}
      </Screen>
    );
  };
}
