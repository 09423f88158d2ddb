import { foldText } from '../content';
import { findTag } from '../content/patch';
import { knownTags } from '../db/tags';

const MOST_SUGGESTIONS = 12;

/** The site's tags as the phone knows them: those on its posts, most used first, then the rest that Manage has seen. */
export async function readKnownTags({ db }, { accountId }) {
  return [...new Set((await knownTags(db, accountId)).map(({ name }) => name))];
}

export function suggestTags(names, typed, chosen) {
  const query = foldText(typed.trim());
  return names.filter((name) => foldText(name).includes(query) && !findTag(chosen, name)).slice(0, MOST_SUGGESTIONS);
}

/** Tag names from what was typed. A leading # is dropped, since Ghost would make a hidden tag of it. */
export const tagNamesIn = (typed) =>
  typed
    .split(/[,，、\n]|\s(?=#)/)
    .map((name) => name.trim().replace(/^#+\s*/, ''))
    .filter(Boolean);
