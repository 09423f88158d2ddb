import { format } from 'date-fns/format';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText, ChoiceGroup, IconButton } from '../common';
import MonthBars from './MonthBars';
import MonthCalendar from './MonthCalendar';
import Panel from './Panel';

const MEASURES = [
  { value: 'posts', label: 'Posts' },
  { value: 'words', label: 'Words' },
];

/** The bars and the calendar, twelve months at a time. */
export default function Months({ months, onPress }) {
  const [measure, setMeasure] = useState('posts');
  const [yearsBack, setYearsBack] = useState(0);
  const end = Math.max(12, months.length - yearsBack * 12);
  const shown = months.slice(end - 12, end);
  const span = `${format(shown[0].from, 'MMM yyyy')} – ${format(shown[11].from, 'MMM yyyy')}`;

  return (
    <>
      <Panel title={measure === 'posts' ? 'Posts per month' : 'Words per month'}>
        <View className="flex-row items-center">
          <AppText variant="caption" className="flex-1">
            {span}
          </AppText>
          {months.length > 12 ? (
            <>
              <IconButton
                icon="chevron-back"
                label="Earlier months"
                disabled={end === 12}
                onPress={() => setYearsBack(yearsBack + 1)}
              />
              <IconButton
                icon="chevron-forward"
                label="Later months"
                disabled={!yearsBack}
                onPress={() => setYearsBack(yearsBack - 1)}
              />
            </>
          ) : null}
        </View>
        {shown.some((month) => month.posts) ? (
          <MonthBars key={span} months={shown} measure={measure} onPress={onPress} />
        ) : (
          <AppText tone="muted">Nothing was published in these months.</AppText>
        )}
        <ChoiceGroup label="Each bar shows" options={MEASURES} value={measure} onChange={setMeasure} />
      </Panel>
      <Panel title="Publishing days">
        <AppText variant="caption">{span}</AppText>
        <View className="flex-row flex-wrap">
          {shown.map((month) => (
            <MonthCalendar key={month.from} month={month} onPress={onPress} />
          ))}
        </View>
      </Panel>
    </>
  );
}
