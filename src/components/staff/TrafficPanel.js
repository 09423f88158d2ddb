import { useState } from 'react';
import { View } from 'react-native';

import { hasTraffic, readTraffic } from '../../commands/traffic';
import useAccount from '../../hooks/useAccount';
import useRead from '../../hooks/useRead';
import { countOf } from '../../utils/text';
import { AppText, ChoiceGroup, IconButton, ListRow, Notice, Section, Skeleton } from '../common';

const PERIODS = [7, 30, 90].map((days) => ({ value: days, label: `${days} days` }));

const changeOf = (change) => (change ? `${change > 0 ? '+' : '−'}${Math.abs(change).toLocaleString()}` : 'No change');

function Ranking({ title, rows, noun }) {
  return (
    <Section title={title}>
      {rows.map((row, index) => (
        <ListRow key={index} title={row.title} value={countOf(row.count, noun)} />
      ))}
      {rows.length ? null : (
        <AppText tone="muted" className="p-4">
          The site reports no {noun}s in this period.
        </AppText>
      )}
    </Section>
  );
}

function Visits({ lack, topContent, postViews }) {
  if (lack) return <Notice title="No visitor figures" message={lack} />;
  return (
    <>
      <Ranking title="Top content" rows={topContent} noun="visit" />
      <Ranking title="Views per post" rows={postViews} noun="view" />
    </>
  );
}

function Members({ lack, before, now, days }) {
  if (lack) return <Notice title="No member figures" message={lack} />;
  const growthOf = (group) => `${changeOf(now[group] - before[group])} in ${days} days`;
  return (
    <Section title="Member growth">
      <ListRow title={countOf(now.all, 'member')} value={growthOf('all')} />
      {now.paid || before.paid ? (
        <ListRow title={`${now.paid.toLocaleString()} paid`} value={growthOf('paid')} />
      ) : null}
    </Section>
  );
}

export default function TrafficPanel() {
  const { account, isStaff } = useAccount();
  const [days, setDays] = useState(30);
  const [refreshes, setRefreshes] = useState(0);
  const args = isStaff ? { accountId: account.id, days, refreshes, staffId: account.staffUser?.id } : null;
  const { data, error, isLoading } = useRead(readTraffic, args);
  const refresh = () => setRefreshes(refreshes + 1);

  if (!isStaff) return null;
  if (!hasTraffic(data ?? account)) {
    return data ? (
      <AppText variant="caption">Visitor figures need Ghost 6 or later. This site runs {data.siteVersion}.</AppText>
    ) : null;
  }

  return (
    <View className="gap-4">
      <View className="flex-row items-center justify-between">
        <AppText variant="heading" aria-level={2}>
          Traffic
        </AppText>
        <IconButton icon="refresh" label="Refresh traffic" onPress={refresh} />
      </View>
      <ChoiceGroup label="Period" options={PERIODS} value={days} onChange={setDays} />
      {isLoading ? <Skeleton rows={3} /> : null}
      {error ? (
        <Notice tone="warning" message={error.message} action={{ label: 'Try again', onPress: refresh }} />
      ) : null}
      {data ? <Visits {...data.visits} /> : null}
      {data ? <Members {...data.members} days={days} /> : null}
    </View>
  );
}
