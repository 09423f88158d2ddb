import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useDispatch } from 'react-redux';

import { labelOf } from '../../content/postFields';
import { viewChanged } from '../../store/timelineSlice';
import { countOf } from '../../utils/text';
import { AppText, ListRow, Notice } from '../common';
import Figures from './Figures';
import Months from './Months';
import Panel from './Panel';
import RankedRows from './RankedRows';

export const rangeLabelOf = (range) => ({ all: 'All time', recent: 'Last 12 months' })[range] ?? String(range);

export default function Dashboard({ accountId, stats }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { range, period, totals, months, streak, longest, tags, standing } = stats;
  const rangeLabel = rangeLabelOf(range);

  function showPosts(filters) {
    dispatch(viewChanged({ accountId, search: '', filters: { status: 'live', ...filters } }));
    navigation.navigate('Timeline');
  }

  const showMonth = ({ from, to }) => showPosts({ period: { from, to, label: format(from, 'MMMM yyyy') } });
  const showTag = ({ name }) => showPosts({ tag: name, period: period && { ...period, label: rangeLabel } });
  const statuses = [
    { name: 'Published', status: 'live', count: standing.published },
    { name: 'Drafts', status: 'draft', count: standing.drafts },
    { name: 'Scheduled', status: 'scheduled', count: standing.scheduled },
  ];

  return (
    <>
      {standing.published ? null : <Notice message="Publish your first post and it will be counted here." />}
      <Figures totals={totals} streak={streak} rangeLabel={rangeLabel} />
      <Months key={range} months={months} onPress={showMonth} />
      <Panel title="Top tags">
        <RankedRows rows={tags} onPress={showTag} />
        {tags.length ? null : <AppText variant="caption">Add a #hashtag to a post to tag it.</AppText>}
      </Panel>
      {longest ? (
        <Panel title="Longest post">
          <ListRow
            title={labelOf(longest)}
            subtitle={countOf(longest.wordCount, 'word')}
            onPress={() => navigation.navigate('Editor', { localId: longest.localId })}
          />
        </Panel>
      ) : null}
      <Panel title="Published and drafts, all time">
        <RankedRows rows={statuses} onPress={({ status }) => showPosts({ status })} />
        {standing.waiting ? (
          <AppText variant="caption">{`Not counted yet: ${countOf(standing.waiting, 'post')} waiting to be published.`}</AppText>
        ) : null}
      </Panel>
      <AppText variant="caption" className="px-1">
        Counts the posts that your site has published or sent, as they read on this phone, with the text of their cards.
        Pages, deleted posts and internal tags are left out. Reading time is 265 words a minute, rounded up for each
        post. Dates follow this phone, and weeks start on Monday.
      </AppText>
    </>
  );
}
