import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { Pressable } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import useTheme from '../../hooks/useTheme';
import { AppText } from '../common';

export default function MonthCalendar({ month, onPress }) {
  const { colors } = useTheme();
  const days = Object.keys(month.days);
  const blanks = getISODay(month.from) - 1;
  return (
    <Pressable
      role="button"
      aria-label={`Publishing days in ${format(month.from, 'MMMM yyyy')}: ${days.join(', ') || 'none'}`}
      disabled={!month.posts}
      onPress={() => onPress(month)}
      className="w-1/4 items-center gap-1 pb-2 active:opacity-60"
    >
      <AppText variant="overline">{format(month.from, 'MMM')}</AppText>
      <Svg width="90%" height={60} viewBox="0 0 68 58">
        {Array.from({ length: getDaysInMonth(month.from) }, (_, index) => (
          <Rect
            key={index}
            x={((blanks + index) % 7) * 10}
            y={Math.floor((blanks + index) / 7) * 10}
            width={8}
            height={8}
            rx={2}
            fill={month.days[index + 1] ? colors.gold : colors.line}
          />
        ))}
      </Svg>
    </Pressable>
  );
}
