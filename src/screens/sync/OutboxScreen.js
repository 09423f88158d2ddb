import { useSelector } from 'react-redux';

import { dismissNotice, readOutbox } from '../../commands/outbox';
import { EmptyState, ErrorState, Header, Notice, Screen, Skeleton } from '../../components/common';
import OutboxEntry from '../../components/sync/OutboxEntry';
import { SECOND } from '../../constants/timing';
import { labelOf } from '../../content/postFields';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useNow from '../../hooks/useNow';
import useRead from '../../hooks/useRead';
import { selectSync } from '../../store/syncSlice';

export default function OutboxScreen({ navigation }) {
  const { account } = useAccount();
  const { attempt } = useAction();
  const sync = useSelector((state) => selectSync(state, account?.id));
  const now = useNow(SECOND);
  const { data, error, isLoading, reload } = useRead(readOutbox, account && { accountId: account.id }, [
    'outbox',
    'posts',
  ]);
  const { entries = [], notices = [] } = data ?? {};
  const reconnect = { label: 'Reconnect', onPress: () => navigation.navigate('Connect', { accountId: account.id }) };

  return (
    <Screen scroll header={<Header title="Outbox" subtitle={account?.name} onBack={navigation.goBack} />}>
      {isLoading ? <Skeleton rows={2} /> : null}
      {error ? <ErrorState message={error.message} onRetry={reload} /> : null}
      {account?.needsReconnect ? (
        <Notice
          tone="danger"
          title="Reconnect needed"
          message="The site no longer accepts this key. Nothing is lost."
          action={reconnect}
        />
      ) : null}
      {notices.map((post) => (
        <Notice
          key={post.localId}
          tone="warning"
          title={labelOf(post)}
          message={post.notice}
          action={{ label: 'Dismiss', onPress: () => attempt(dismissNotice, { localId: post.localId }) }}
        />
      ))}
      {entries.map((entry) => (
        <OutboxEntry key={entry.id} entry={entry} sync={sync} needsReconnect={account?.needsReconnect} now={now} />
      ))}
      {data && !entries.length && !notices.length ? (
        <EmptyState
          icon="cloud-done-outline"
          title="Nothing is waiting"
          message="Posts wait here after you tap Publish, Update or Save draft, until the site has them."
        />
      ) : null}
    </Screen>
  );
}
