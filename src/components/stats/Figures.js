import { View } from 'react-native';

import { countOf } from '../../utils/text';
import { AppText, Card, Icon } from '../common';

const durationOf = (minutes) =>
  minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60).toLocaleString()} h ${minutes % 60} min`;

function Metric({ icon, label, value, note }) {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}, ${note}`} className="flex-1 gap-1">
      <Icon name={icon} size={20} tone="gold" />
      <AppText variant="overline" className="pt-1">
        {label}
      </AppText>
      <AppText variant="subheading" className="text-xl">
        {value}
      </AppText>
      <AppText variant="caption">{note}</AppText>
    </Card>
  );
}

export default function Figures({ totals, streak, rangeLabel }) {
  const posts = totals.posts.toLocaleString();
  return (
    <View className="gap-3">
      <Card accessible role="group" aria-label={`Posts published: ${posts}, ${rangeLabel}`}>
        <AppText variant="overline">Posts published</AppText>
        <AppText tone="gold" className="font-body-bold text-[56px] leading-[68px]">
          {posts}
        </AppText>
        <AppText variant="caption">{rangeLabel}</AppText>
      </Card>
      <View className="flex-row gap-3">
        <Metric icon="text-outline" label="Words" value={totals.words.toLocaleString()} note="cards included" />
        <Metric icon="time-outline" label="Reading time" value={durationOf(totals.minutes)} note="to read it all" />
      </View>
      <View className="flex-row gap-3">
        <Metric icon="resize-outline" label="Average post" value={totals.average.toLocaleString()} note="words" />
        <Metric
          icon="flame-outline"
          label="Streak"
          value={countOf(streak.current, 'week')}
          note={`best ever ${streak.best}`}
        />
      </View>
    </View>
  );
}
