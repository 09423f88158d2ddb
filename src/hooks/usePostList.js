import { useState } from 'react';

import { createListReader, PAGE_SIZE } from '../commands/timeline';
import useRead from './useRead';

/** The rows of a view, a page at a time. While a new view loads, the rows of the one before stay. */
export default function usePostList(view) {
  const viewKey = JSON.stringify(view);
  const [reader] = useState(createListReader);
  const [wanted, setWanted] = useState({ viewKey, pages: 1 });
  if (wanted.viewKey !== viewKey) setWanted({ viewKey, pages: 1 });
  const pages = wanted.viewKey === viewKey ? wanted.pages : 1;
  const { data, previous, error, isLoading, reload } = useRead(reader, { view, pages }, ['posts']);

  const loadMore = () => data?.hasMore && setWanted({ viewKey, pages: data.rows.length / PAGE_SIZE + 1 });

  return { ...(data ?? previous), viewKey, error, isLoading, reload, loadMore };
}
