import { makeSweepDue } from '../../db/pulls';
import { isEmpty } from '../../utils/collections';
import { UserError } from '../../utils/errors';
import { requireAccount } from '../gates';
import { fieldsOf, problemsWith } from './forms';
import { kindNamed } from './kinds';
import { cacheItem, uncacheItem } from './lists';
import { planAction, planCreate, planEdit } from './plans';
import { writeFailure } from './refusals';

async function requireWritable(ctx, source, form) {
  const account = await requireAccount(ctx, form.account.id, { pro: source.pro, write: true });
  const reason = source.readOnlyReason?.({ ...form, account });
  if (reason) throw new UserError(reason);
  return account;
}

async function write(ctx, { account, source, fields = [] }, plan) {
  let step;
  try {
    step = await plan(await ctx.sites.of(account));
    return { sent: step.sent, item: step.send ? await step.send() : step.item };
  } catch (error) {
    throw writeFailure(source, fields, error, step?.sent);
  }
}

/** Renaming or deleting something that posts carry moves none of their dates, so only a sweep finds it. */
async function recheckPosts(ctx, { isOnPosts }, accountId) {
  if (!isOnPosts) return;
  await ctx.db.write((tx) => makeSweepDue(tx, { accountId }));
  ctx.engine.pullQuietly(accountId);
}

/**
 * Creates or edits. `unsure` lists the `unsure` of this form's earlier failures.
 * Resolves with `{ remark }`, which is set if the site did less than it was asked.
 */
export async function saveItem(ctx, { kind, form, values, seen, unsure = [] }) {
  const source = kindNamed(kind);
  const account = await requireWritable(ctx, source, form);
  const problems = problemsWith(source, form, values);
  if (!isEmpty(problems)) throw new UserError(Object.values(problems)[0], { fields: problems });
  if (source.local) return source.local.save(ctx, form, values);

  const { item, sent = {} } = await write(ctx, { account, source, fields: fieldsOf(source, form, values) }, (site) =>
    form.item
      ? planEdit(ctx, site, source, form, { values, seen, unsure })
      : planCreate(site, source, form, { values, unsure }),
  );
  await cacheItem(ctx, { accountId: account.id, source, item });
  if (form.item && item.name !== form.item.name) await recheckPosts(ctx, source, account.id);
  return { remark: source.remarkOn?.(item, sent) };
}

/** Runs one of the kind's `actionsOf`: an edit when it has `changes`, and otherwise a delete. */
export async function applyAction(ctx, { kind, form, action }) {
  const source = kindNamed(kind);
  const account = await requireWritable(ctx, source, form);
  if (source.local) return source.local.remove(ctx, form);

  const { item } = await write(ctx, { account, source }, (site) => planAction(ctx, site, source, form, action));
  await recheckPosts(ctx, source, account.id);
  const inList = { accountId: account.id, source };
  return item ? cacheItem(ctx, { ...inList, item }) : uncacheItem(ctx, { ...inList, id: form.item.id });
}
