import { filterDate, quoted } from '../filter';
import { listPage } from './collectionService';

function olderThan({ created_at: createdAt, id }) {
  const date = filterDate(createdAt);
  return `(created_at:<${date},(created_at:${date}+id:<${quoted(id)}))`;
}

/** The page that follows the item `after`. Page numbers would skip an item each time an earlier one is deleted. */
export function listNewestFirst(client, collection, { after, filter, ...params }, config) {
  const filters = [filter, after && olderThan(after)].filter(Boolean);
  const query = { ...params, filter: filters.join('+') || undefined, order: 'created_at desc,id desc' };
  return listPage(client, collection, query, config);
}
