import { useState } from 'react';

import { fetchThread } from '../../commands/social';
import { Button, Sheet } from '../../components/common';
import NoteCard from '../../components/social/NoteCard';
import NoteComposer from '../../components/social/NoteComposer';
import StaffListScreen from '../../components/staff/StaffListScreen';
import usePagedList from '../../components/staff/usePagedList';
import withAccount from '../../components/staff/withAccount';

const THREAD = { fetch: fetchThread };
const EMPTY = { icon: 'chatbubble-outline', title: 'Nothing here', message: 'This post may have been deleted.' };

function SocialThreadScreen({ accountId, navigation, route }) {
  const id = route.params?.id;
  const list = usePagedList(THREAD, { accountId, id });
  const [isReplying, setReplying] = useState(false);
  const author = list.items.find((item) => item.id === id)?.details.author;

  function showReply() {
    setReplying(false);
    list.refresh();
  }

  const renderItem = (item) =>
    item.id === id ? (
      <NoteCard key={item.id} item={item} />
    ) : (
      <NoteCard
        key={item.id}
        item={item}
        className="ml-4"
        onOpen={() => navigation.push('SocialThread', { id: item.id })}
      />
    );

  return (
    <StaffListScreen
      feature="Social Web"
      heading={{ title: 'Thread', onBack: navigation.goBack }}
      list={list}
      empty={EMPTY}
      renderItem={renderItem}
      footer={author ? <Button label="Write a reply" onPress={() => setReplying(true)} /> : null}
    >
      <Sheet visible={isReplying} title={`Reply to ${author?.name}`} onClose={() => setReplying(false)}>
        <NoteComposer key={id} accountId={accountId} inReplyTo={id} onPosted={showReply} />
      </Sheet>
    </StaffListScreen>
  );
}

export default withAccount(SocialThreadScreen);
