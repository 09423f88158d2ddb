import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { messageFor } from '../../commands/manage/refusals';
import useSiteList from '../../hooks/useSiteList';
import useSiteSetup from '../../hooks/useSiteSetup';
import { countOf } from '../../utils/text';
import { Card, Chip, Fab, Header, IconButton, ListRow, Notice, Screen, SearchField } from '../common';
import SiteList from './SiteList';
import StartPostButton from './StartPostButton';

function ResourceRow({ source, item, onPress }) {
  const { chip, ...row } = source.rowOf(item);
  return (
    <Card padded={false} className="flex-row items-center">
      <ListRow
        {...row}
        className="flex-1 px-4"
        chevron={!source.local}
        below={chip && <Chip {...chip} />}
        onPress={onPress}
      />
      {source.kind === 'templates' ? <StartPostButton template={item} /> : null}
    </Card>
  );
}

/** The one list of Manage, drawn from a resource's description. */
export default function ResourceList({ source, accountId }) {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const list = useSiteList(source, { accountId, search });
  const setup = useSiteSetup(source.warningFor ? accountId : null);
  const warning = source.warningFor?.(setup);
  const { kind, title, noun, icon, createLabel = `New ${noun}` } = source;
  const openForm = (id) => navigation.navigate('ResourceForm', id ? { kind, id } : { kind });

  const empty = search.trim()
    ? { icon: 'search-outline', title: 'Nothing matches', message: 'Try fewer letters.' }
    : { icon, title: `No ${kind} yet`, message: 'Tap + to add the first.' };

  const header = (
    <Header
      title={title}
      subtitle={!source.sortKeyOf && list.total !== null ? countOf(list.total, noun) : undefined}
      onBack={navigation.goBack}
      right={source.local ? null : <IconButton icon="refresh" label="Refresh" onPress={list.refresh} />}
    >
      {source.isSearchable ? <SearchField label={`Search ${kind}`} value={search} onChangeText={setSearch} /> : null}
    </Header>
  );

  return (
    <Screen insetBottom header={header} className="w-full max-w-[720px] self-center">
      <SiteList
        list={list}
        empty={empty}
        header={warning ? <Notice tone="warning" message={warning} className="mb-3" /> : null}
        messageOf={(error) => messageFor(source, error)}
        renderItem={(item) => <ResourceRow source={source} item={item} onPress={() => openForm(item.id)} />}
      />
      <Fab label={createLabel} onPress={() => openForm()} />
    </Screen>
  );
}
