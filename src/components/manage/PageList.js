import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { runCommand } from '../../hooks/useAction';
import { Header, Screen, SearchField } from '../common';
import SyncBanner from '../sync/SyncBanner';
import PostList from '../timeline/PostList';
import RefreshButton from '../timeline/RefreshButton';

export default function PageList({ accountId }) {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');

  useEffect(() => {
    runCommand((ctx) => ctx.engine.pullQuietly(accountId, 'page'));
  }, [accountId]);

  const header = (
    <Header title="Pages" onBack={navigation.goBack} right={<RefreshButton accountId={accountId} type="page" />}>
      <SearchField label="Search pages" value={search} onChangeText={setSearch} />
    </Header>
  );

  return (
    <Screen insetBottom header={header}>
      <SyncBanner />
      <PostList accountId={accountId} type="page" search={search} onClear={() => setSearch('')} />
    </Screen>
  );
}
