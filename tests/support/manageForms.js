import { readForm, refreshForm } from '../../src/commands/manage/forms';
import { kindNamed } from '../../src/commands/manage/kinds';
import { fetchList, readList } from '../../src/commands/manage/lists';
import { applyAction, saveItem } from '../../src/commands/manage/writes';

/** Manage as its screens drive it, without the screens. */
export function manageOf(ctx, accountId) {
  const cached = (kind, options) => readList(ctx, { accountId, source: kindNamed(kind), ...options });
  const fetch = (kind, options) => fetchList(ctx, { accountId, source: kindNamed(kind), ...options });

  async function list(kind, options) {
    await fetch(kind, options);
    return cached(kind, options);
  }

  /** An open form, which remembers its lost replies from one `save` to the next. */
  async function open(kind, id) {
    const source = kindNamed(kind);
    await refreshForm(ctx, { accountId, kind, id });
    const form = await readForm(ctx, { accountId, kind, id });
    const unsure = [];
    return {
      form,
      save: (typed) =>
        saveItem(ctx, { kind, form, unsure, values: { ...source.valuesOf(form), ...typed } }).catch((error) => {
          if (error.unsure) unsure.push(error.unsure);
          throw error;
        }),
      apply: (label) =>
        applyAction(ctx, { kind, form, action: source.actionsOf(form).find((each) => each.label === label) }),
    };
  }

  return {
    cached,
    fetch,
    list,
    open,
    create: async (kind, typed) => (await open(kind)).save(typed),
    edit: async (kind, id, typed) => (await open(kind, id)).save(typed),
    apply: async (kind, id, label) => (await open(kind, id)).apply(label),
  };
}

/** The messages by field of a save that must fail. */
export const refusalOf = (saving) =>
  saving.then(
    () => Promise.reject(new Error('The save was accepted')),
    (error) => error.fields ?? Promise.reject(error),
  );
