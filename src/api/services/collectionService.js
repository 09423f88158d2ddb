import pLimit from 'p-limit';

import { SITE_PAGE_SIZE } from '../../constants/limits';
import ENDPOINTS from '../endpoints';
import { itemsOf, SiteError } from '../siteError';

// The calls that every Ghost resource shares. `config` is axios's, plus `asStaff`.

const REQUESTS_AT_ONCE = 4;

export function firstItemOf(response, collection) {
  const [item] = itemsOf(response, collection);
  if (!item) throw new SiteError('intercepted', { status: response.status });
  return item;
}

export async function listPage(client, collection, params, config) {
  const response = await client.get(ENDPOINTS.COLLECTION(collection), {
    ...config,
    params: { limit: SITE_PAGE_SIZE, ...params },
  });
  const items = itemsOf(response, collection);
  const { total = items.length, pages = 1 } = response.data.meta?.pagination ?? {};
  return { items, total, pages };
}

/** Runs `task` for each input, a few at a time. After a failure it starts no more, and rejects once the rest have ended. */
export async function inParallel(inputs, task) {
  let failure;
  const results = await pLimit(REQUESTS_AT_ONCE).map(inputs, (input) =>
    failure ? null : task(input).catch((error) => (failure ??= error)),
  );
  if (failure) throw failure;
  return results;
}

const pageNumbers = (from, to) => Array.from({ length: Math.max(0, to - from + 1) }, (_, index) => from + index);

export async function listAll(client, collection, params, config) {
  const fetchPage = (page) => listPage(client, collection, { ...params, page }, config);
  const first = await fetchPage(1);
  const rest = await inParallel(pageNumbers(2, first.pages), fetchPage);
  return [first, ...rest].flatMap((page) => page.items);
}

export const readItem = async (client, collection, id, config) =>
  firstItemOf(await client.get(ENDPOINTS.ITEM(collection, id), config), collection);

export const createItem = async (client, collection, values, config) =>
  firstItemOf(await client.post(ENDPOINTS.COLLECTION(collection), { [collection]: [values] }, config), collection);

export const updateItem = async (client, collection, id, values, config) =>
  firstItemOf(await client.put(ENDPOINTS.ITEM(collection, id), { [collection]: [values] }, config), collection);

/** Resolves once the item is gone, whoever deleted it. */
export async function deleteItem(client, collection, id, config) {
  try {
    const { status } = await client.delete(ENDPOINTS.ITEM(collection, id), config);
    if (status !== 204 && collection !== 'users') throw new SiteError('intercepted', { status });
  } catch (error) {
    if (error.kind !== 'notFound') throw error;
  }
}
