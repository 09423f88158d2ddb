import { format } from 'date-fns/format';
import { useRef, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import useTheme from '../../hooks/useTheme';
import { countOf } from '../../utils/text';
import { AppText } from '../common';

const HEIGHT = 132;
const STUB = 3;
const THUMB = 44;
const LABEL_WIDTH = 32;

const shortNumber = (value) => (value < 1000 ? String(value) : `${Math.round(value / 1000)}k`);

/** When not all of them fit, the last in view is cut in half, which shows that there are more. */
function barWidth(room, count, least) {
  const inView = Math.min(count, Math.floor(room / least - 0.5) + 0.5);
  return inView > 0 ? room / inView : least;
}

/**
 * `measure` is 'posts' or 'words'. Each bar is a button that says its month and figures. Twelve of a thumb's width do
 * not fit on a phone, so they scroll sideways, starting at the latest month that has a post.
 */
export default function MonthBars({ months, measure, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(0);
  const width = barWidth(room, months.length, Math.max(THUMB, LABEL_WIDTH * fontScale));
  const scroller = useRef(null);
  const tallest = Math.max(1, ...months.map((month) => month[measure]));
  const latest = months.findLastIndex((month) => month.posts);

  const showLatest = () => scroller.current?.scrollTo({ x: Math.max(0, (latest + 1) * width - room), animated: false });

  return (
    <ScrollView
      ref={scroller}
      horizontal
      persistentScrollbar
      contentContainerClassName="pb-2"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      onContentSizeChange={showLatest}
    >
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
            className="min-h-[176px] justify-end gap-1 active:opacity-60"
            style={{ width }}
          >
            <AppText variant="label" numberOfLines={1} className="text-center text-xs">
              {value ? shortNumber(value) : ''}
            </AppText>
            <Svg width="100%" height={height}>
              <Rect x="16%" width="68%" height={height} rx={3} fill={value ? colors.gold : colors.line} />
            </Svg>
            <AppText variant="caption" className="text-center text-xs">
              {format(month.from, 'MMM')}
            </AppText>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
