import { UserError } from '../utils/errors';

/** Runs the checks of several fields and resolves with their results, so that a form hears of every mistake at once. */
export async function allFields(checks) {
  const results = await Promise.allSettled(checks.map(async (check) => check()));
  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  if (!errors.length) return results.map(({ value }) => value);
  const fields = errors.reduce((earlier, error) => ({ ...error.fields, ...earlier }), {});
  throw errors.find((error) => !error.fields) ?? new UserError(errors[0].message, { fields });
}
