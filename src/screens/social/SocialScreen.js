import { useState } from 'react';
import { View } from 'react-native';

import { fetchSocialList, readSocialList } from '../../commands/social';
import { ChoiceGroup, IconButton } from '../../components/common';
import NoteCard from '../../components/social/NoteCard';
import NoteComposer from '../../components/social/NoteComposer';
import StaffListScreen from '../../components/staff/StaffListScreen';
import usePagedList from '../../components/staff/usePagedList';
import withAccount from '../../components/staff/withAccount';

const SOCIAL_LIST = { fetch: fetchSocialList, read: readSocialList, table: 'social_items' };

const LISTS = [
  { value: 'feed', label: 'Feed' },
  { value: 'replies', label: 'Replies' },
];

const NO_REPLIES = { icon: 'chatbubble-outline', title: 'No recent replies', message: 'Answers to you show here.' };

function SocialScreen({ accountId, navigation }) {
  const [shown, setShown] = useState('feed');
  const list = usePagedList(SOCIAL_LIST, { accountId, list: shown });
  const findPeople = () => navigation.navigate('SocialPeople');

  const emptyFeed = {
    icon: 'planet-outline',
    title: 'No notes yet',
    message: 'Post a note, or follow people to see theirs.',
    action: { label: 'Find people', kind: 'outlined', onPress: findPeople },
  };
  const composer = (
    <View className="mb-4">
      <NoteComposer accountId={accountId} onPosted={list.refresh} />
    </View>
  );

  return (
    <StaffListScreen
      feature="Social Web"
      heading={{
        title: 'Social Web',
        subtitle: 'Beta',
        right: <IconButton icon="people-outline" label="People" onPress={findPeople} />,
      }}
      controls={<ChoiceGroup options={LISTS} value={shown} onChange={setShown} />}
      list={list}
      header={shown === 'feed' ? composer : null}
      empty={shown === 'feed' ? emptyFeed : NO_REPLIES}
      renderItem={(item) => (
        <NoteCard key={item.id} item={item} onOpen={() => navigation.navigate('SocialThread', { id: item.id })} />
      )}
    />
  );
}

export default withAccount(SocialScreen);
