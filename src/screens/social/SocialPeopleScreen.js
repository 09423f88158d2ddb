import { useState } from 'react';

import { fetchPeople } from '../../commands/social';
import { SearchField } from '../../components/common';
import PersonRow from '../../components/social/PersonRow';
import StaffListScreen from '../../components/staff/StaffListScreen';
import usePagedList from '../../components/staff/usePagedList';
import withAccount from '../../components/staff/withAccount';

const PEOPLE = { fetch: fetchPeople, pause: 300 };
const HOW_TO_FIND = 'Search for a name, or a full handle such as @name@example.social.';

function SocialPeopleScreen({ accountId, navigation }) {
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const list = usePagedList(PEOPLE, { accountId, search });
  // The service lists a follow only once the other server has accepted it.
  const [changed, setChanged] = useState({});

  return (
    <StaffListScreen
      feature="Social Web"
      heading={{ title: 'People', subtitle: search ? 'Search results' : 'Following', onBack: navigation.goBack }}
      controls={<SearchField label="Search accounts" value={typed} onChangeText={setTyped} />}
      list={list}
      extraData={changed}
      empty={{ icon: 'people-outline', title: search ? 'Nobody found' : 'Not following anyone', message: HOW_TO_FIND }}
      renderItem={(person) => (
        <PersonRow
          key={person.id}
          accountId={accountId}
          person={person}
          isFollowed={changed[person.handle] ?? person.isFollowed}
          onChange={(isFollowed) => setChanged((last) => ({ ...last, [person.handle]: isFollowed }))}
        />
      )}
    />
  );
}

export default withAccount(SocialPeopleScreen);
