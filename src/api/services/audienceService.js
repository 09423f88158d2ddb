import { quoted } from '../filter';
import { listPage, readItem } from './collectionService';

/** How many members Ghost would mail this newsletter to. `segment` is 'all' or a members filter. */
export async function countAudience(client, { id, segment }) {
  const { visibility } = await readItem(client, 'newsletters', id);
  const conditions = [
    `newsletters.id:${quoted(id)}`,
    'email_disabled:0',
    visibility === 'paid' && 'status:-free',
    segment && segment !== 'all' && `(${segment})`,
  ];
  return (await listPage(client, 'members', { limit: 1, filter: conditions.filter(Boolean).join('+') })).total;
}
