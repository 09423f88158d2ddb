import { Pressable, View } from 'react-native';

import { countOf } from '../../utils/text';
import { AppText } from '../common';

/** Counts of posts, `{ name, count }`, as bars against the largest. */
export default function RankedRows({ rows, onPress }) {
  const largest = Math.max(1, ...rows.map(({ count }) => count));
  return rows.map((row) => (
    <Pressable
      key={row.name}
      role="button"
      aria-label={`${row.name}: ${countOf(row.count, 'post')}`}
      disabled={!row.count}
      onPress={() => onPress(row)}
      className="min-h-11 justify-center gap-1.5 active:opacity-60"
    >
      <View className="flex-row gap-3">
        <AppText variant="label" numberOfLines={1} className="flex-1">
          {row.name}
        </AppText>
        <AppText variant="label" tone="gold">
          {row.count.toLocaleString()}
        </AppText>
      </View>
      <View className="h-1.5 rounded-full bg-sunken">
        <View className="h-full rounded-full bg-gold" style={{ width: `${(row.count / largest) * 100}%` }} />
      </View>
    </Pressable>
  ));
}
