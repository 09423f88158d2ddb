import { format } from 'date-fns/format';
import { Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import useTheme from '../../hooks/useTheme';
import { countOf } from '../../utils/text';
import { AppText } from '../common';

const HEIGHT = 132;
const STUB = 3;

const shortNumber = (value) => (value < 1000 ? String(value) : `${Math.round(value / 1000)}k`);

/** `measure` is 'posts' or 'words'. Each bar is a button that says its month and figures. */
export default function MonthBars({ months, measure, onPress }) {
  const { colors } = useTheme();
  const tallest = Math.max(1, ...months.map((month) => month[measure]));
  return (
    <View className="-mx-2 flex-row items-end">
      {months.map((month) => {
        const value = month[measure];
        const height = STUB + (value / tallest) * (HEIGHT - STUB);
        return (
          <Pressable
            key={month.from}
            role="button"
            aria-label={`${format(month.from, 'MMMM yyyy')}: ${countOf(month.posts, 'post')}, ${countOf(month.words, 'word')}`}
            disabled={!month.posts}
            onPress={() => onPress(month)}
            className="min-h-[176px] flex-1 justify-end gap-1 active:opacity-60"
          >
            <AppText variant="label" numberOfLines={1} className="text-center text-xs">
              {value ? shortNumber(value) : ''}
            </AppText>
            <Svg width="100%" height={height}>
              <Rect x="16%" width="68%" height={height} rx={3} fill={value ? colors.gold : colors.line} />
            </Svg>
            <AppText variant="caption" className="text-center text-xs">
              {format(month.from, 'MMMMM')}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
