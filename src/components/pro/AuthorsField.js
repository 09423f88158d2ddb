import { useState } from 'react';
import { View } from 'react-native';

import { optionsOf } from '../../commands/manage/fields';
import authorList, { isInvite } from '../../commands/manage/kinds/authors';
import useAccount from '../../hooks/useAccount';
import useSiteList from '../../hooks/useSiteList';
import { Notice, SearchField } from '../common';
import CheckGroup from '../manage/CheckGroup';
import ProRow from './ProRow';

const MOST_OFFERED = 12;

function hintFor(chosen, { items, error, isLoading }) {
  if (isLoading) return "Looking up the site's authors…";
  if (error && !items.length) return `The other authors are not on this phone yet. ${error.message}`;
  if (!chosen.length) return 'With none chosen here, the site decides.';
  return chosen.length === 1 ? 'A post keeps at least one author.' : `${chosen[0].name} is named first.`;
}

/**
 * `value` is null, or `[{ id, name }]` with the primary author first. It never becomes empty, which Ghost refuses.
 * A choice replaces the whole list, so none is offered for a post on the site until its authors are known.
 */
export default function AuthorsField({ accountId, isOnSite, value, onChange }) {
  const { isPro } = useAccount();
  const [search, setSearch] = useState('');
  const list = useSiteList(authorList, { accountId: isPro ? accountId : null, search });
  const chosen = value ?? [];

  if (!isPro) {
    const names = chosen.map(({ name }) => name).join(', ');
    return <ProRow feature="Choosing authors" title="Authors" subtitle={names} />;
  }

  if (isOnSite && !value) {
    return <Notice message="This post's authors are not on this phone yet. Open it while online to change them." />;
  }

  const staff = list.items.filter((item) => !isInvite(item));
  const offered = staff.slice(0, MOST_OFFERED);
  const people = [...offered, ...chosen.filter(({ id }) => !offered.some((person) => person.id === id))];

  function choose(ids) {
    if (ids.length) onChange(ids.map((id) => ({ id, name: people.find((person) => person.id === id).name })));
  }

  return (
    <View className="gap-2">
      <CheckGroup
        label="Authors"
        options={optionsOf(people)}
        value={chosen.map(({ id }) => id)}
        hint={hintFor(chosen, list)}
        onChange={choose}
      />
      {search || staff.length > MOST_OFFERED ? (
        <SearchField label="Search authors" value={search} onChangeText={setSearch} />
      ) : null}
    </View>
  );
}
