import { View } from 'react-native';

import useIsCramped from '../../hooks/useIsCramped';
import { countOf } from '../../utils/text';
import { AppText, Card, Icon } from '../common';

const durationOf = (minutes) =>
  minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60).toLocaleString()} h ${minutes % 60} min`;

function Metric({ icon, label, value, note }) {
  const size = useIsCramped() ? '' : 'flex-1';
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}, ${note}`} className={`gap-1 ${size}`}>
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
  const pair = useIsCramped() ? 'gap-3' : 'flex-row gap-3';
  return (
    <View className="gap-3">
      <Card accessible role="group" aria-label={`Posts published: ${posts}, ${rangeLabel}`}>
        <AppText variant="overline">Posts published</AppText>
        <AppText tone="gold" maxFontSizeMultiplier={1.3} className="font-body-bold text-[56px] leading-[68px]">
          {posts}
        </AppText>
        <AppText variant="caption">{rangeLabel}</AppText>
      </Card>
      <View className={pair}>
        <Metric icon="text-outline" label="Words" value={totals.words.toLocaleString()} note="cards included" />
        <Metric icon="time-outline" label="Reading time" value={durationOf(totals.minutes)} note="to read it all" />
      </View>
      <View className={pair}>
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
