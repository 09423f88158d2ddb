export const ARCHIVED = { label: 'Archived' };

/** Ghost deletes no tier, offer or newsletter. `changes` holds what archives one and what brings it back. */
export const archiveAction = (isArchived, message, changes) =>
  isArchived
    ? { label: 'Restore', done: 'restored', changes: changes.restore }
    : { label: 'Archive', done: 'archived', confirm: `${message} You can restore it later.`, changes: changes.archive };

export const BY_STATUS = { archive: { status: 'archived' }, restore: { status: 'active' } };

/** A sort key that puts archived items last. */
export const archivedLast = (isArchived, key) => `${Number(isArchived)}${key}`;
