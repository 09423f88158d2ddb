import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ActionMenu, AppText, Header, IconButton, Screen } from '../../components/common';
import SyncBanner from '../../components/sync/SyncBanner';
import ActiveFilters from '../../components/timeline/ActiveFilters';
import FilterSheet from '../../components/timeline/FilterSheet';
import { SORTS } from '../../components/timeline/postLabels';
import PostList from '../../components/timeline/PostList';
import RefreshButton from '../../components/timeline/RefreshButton';
import TimelineSearch from '../../components/timeline/TimelineSearch';
import useAccount from '../../hooks/useAccount';
import { accountShown, selectView, viewChanged } from '../../store/timelineSlice';

// The screen itself does not follow the search, so that a key redraws only the field and the list.
function SearchedPosts(props) {
  const search = useSelector((state) => selectView(state, props.accountId).search);
  return <PostList {...props} search={search} />;
}

export default function TimelineScreen({ navigation }) {
  const dispatch = useDispatch();
  const { account, isStaff } = useAccount();
  const accountId = account?.id;
  const filters = useSelector((state) => selectView(state, accountId).filters);
  const sort = useSelector((state) => selectView(state, accountId).sort);
  const [sheet, setSheet] = useState(null);

  useEffect(() => {
    dispatch(accountShown(accountId));
  }, [accountId, dispatch]);

  if (!account) return null;

  const change = (changes) => dispatch(viewChanged({ accountId, ...changes }));
  const setFilters = (next) => change({ filters: next });
  const closeSheet = () => setSheet(null);
  const openSheet = (name) => () => {
    Keyboard.dismiss();
    setSheet(name);
  };
  const sortChoices = Object.entries(SORTS).map(([value, label]) => ({
    label,
    selected: value === sort,
    onPress: () => change({ sort: value }),
  }));

  const header = (
    <Header
      title={account.name}
      left={
        account.emoji ? (
          <AppText allowFontScaling={false} className="pr-1 text-2xl">
            {account.emoji}
          </AppText>
        ) : null
      }
      right={
        <>
          {isStaff ? (
            <IconButton icon="chatbubbles-outline" label="Comments" onPress={() => navigation.navigate('Comments')} />
          ) : null}
          <RefreshButton accountId={accountId} />
        </>
      }
    >
      <View className="-mr-2 flex-row items-center gap-1">
        <TimelineSearch accountId={accountId} />
        <IconButton
          icon="options-outline"
          label="Filter"
          selected={Object.values(filters).some(Boolean)}
          onPress={openSheet('filter')}
        />
        <IconButton icon="swap-vertical" label="Sort" selected={sort !== 'updated'} onPress={openSheet('sort')} />
      </View>
      <ActiveFilters filters={filters} onChange={setFilters} />
    </Header>
  );

  return (
    <Screen header={header}>
      <SyncBanner />
      <SearchedPosts
        key={accountId}
        accountId={accountId}
        filters={filters}
        sort={sort}
        onClear={() => change({ search: '', filters: {} })}
      />
      {sheet === 'filter' ? (
        <FilterSheet accountId={accountId} filters={filters} onChange={setFilters} onClose={closeSheet} />
      ) : null}
      <ActionMenu visible={sheet === 'sort'} title="Sort posts" actions={sortChoices} onClose={closeSheet} />
    </Screen>
  );
}
