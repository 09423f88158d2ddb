import { useEffect, useState } from 'react';

import { countPosts } from '../../commands/timeline';
import useRead from '../../hooks/useRead';
import { countOf } from '../../utils/text';
import { AppText } from '../common';

// Counting reads every post, so it waits for a pause in the typing.
const PAUSE_MS = 300;

export default function MatchCount({ list: { view, rows, hasMore } }) {
  const [restedOn, setRestedOn] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setRestedOn(view.search), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [view.search]);

  const { data: total } = useRead(countPosts, hasMore && restedOn === view.search ? view : null, ['posts']);
  const count = hasMore ? total : rows.length;
  return (
    <AppText variant="caption" role="status" aria-busy={count === undefined} className="px-5 pb-2">
      {count === undefined ? 'Counting…' : countOf(count, view.type)}
    </AppText>
  );
}
