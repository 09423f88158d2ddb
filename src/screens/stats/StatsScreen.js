import { useState } from 'react';

import { readStats } from '../../commands/stats';
import { ActionMenu, Button, ErrorState, Header, Notice, Screen, Skeleton } from '../../components/common';
import TrafficPanel from '../../components/staff/TrafficPanel';
import Dashboard, { rangeLabelOf } from '../../components/stats/Dashboard';
import PullProgress from '../../components/timeline/PullProgress';
import useAccount from '../../hooks/useAccount';
import { useFirstPull } from '../../hooks/usePull';
import useRead from '../../hooks/useRead';

function AccountStats({ account, isStaff }) {
  const accountId = account.id;
  const [range, setRange] = useState('all');
  const [isChoosing, setIsChoosing] = useState(false);
  const { data, previous, error, reload } = useRead(readStats, { accountId, range }, ['posts']);
  const { isComplete } = useFirstPull(accountId, 'post');
  const stats = data ?? previous;
  const ranges = ['all', 'recent', ...(stats?.years ?? [])].map((value) => ({
    label: rangeLabelOf(value),
    selected: value === range,
    onPress: () => setRange(value),
  }));
  const label = rangeLabelOf(range);
  const rangeButton = (
    <Button
      kind="ghost"
      compact
      icon="calendar-outline"
      label={label}
      aria-label={`Range: ${label}`}
      onPress={() => setIsChoosing(true)}
    />
  );

  return (
    <Screen scheme="dark" scroll header={<Header title="Stats" subtitle={account.name} right={rangeButton} />}>
      {isComplete === false ? (
        <Notice message="The first download has not finished, so these figures may still grow." />
      ) : null}
      <PullProgress accountId={accountId} type="post" />
      {error ? <ErrorState message={error.message} onRetry={reload} /> : null}
      {stats && !error ? <Dashboard accountId={accountId} stats={stats} /> : null}
      {stats || error ? null : <Skeleton rows={4} />}
      {isStaff ? <TrafficPanel /> : null}
      <ActionMenu visible={isChoosing} title="Range" actions={ranges} onClose={() => setIsChoosing(false)} />
    </Screen>
  );
}

export default function StatsScreen() {
  const { account, isStaff } = useAccount();
  return account && <AccountStats key={account.id} account={account} isStaff={isStaff} />;
}
