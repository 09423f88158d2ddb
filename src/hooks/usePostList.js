import { useCallback, useState } from 'react';

import { createListReader } from '../commands/timeline';
import useRead from './useRead';

// A screenful first, since each key of a search waits for it.
const FIRST_PAGE = 8;
const LATER_PAGE = 30;

/** The rows of a view, a page at a time. While a new view loads, `list` stays the `{ view, rows, hasMore }` of the last. */
export default function usePostList(view) {
  const viewKey = JSON.stringify(view);
  const [reader] = useState(createListReader);
  const [extended, setExtended] = useState(null);
  if (extended && extended.viewKey !== viewKey) setExtended(null);
  const limit = extended?.viewKey === viewKey ? extended.limit : FIRST_PAGE;
  const { data, previous, error, reload } = useRead(reader, { view, limit }, ['posts']);

  const extend = useCallback(
    (list) => list.hasMore && setExtended({ viewKey: JSON.stringify(list.view), limit: list.rows.length + LATER_PAGE }),
    [],
  );

  return { list: data ?? previous, error, reload, extend };
}
