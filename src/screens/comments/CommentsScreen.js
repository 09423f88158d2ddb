import { useState } from 'react';

import { fetchComments, readComments } from '../../commands/comments';
import CommentCard from '../../components/comments/CommentCard';
import { ChoiceGroup } from '../../components/common';
import StaffListScreen from '../../components/staff/StaffListScreen';
import usePagedList from '../../components/staff/usePagedList';
import withAccount from '../../components/staff/withAccount';

const COMMENTS = { fetch: fetchComments, read: readComments, table: 'resources' };

const VIEWS = [
  { value: 'all', label: 'All', title: 'No comments yet', message: 'What members write under your posts shows here.' },
  { value: 'hidden', label: 'Hidden', title: 'Nothing is hidden', message: 'A comment you hide can be approved here.' },
  { value: 'reported', label: 'Reported', title: 'Nothing is reported', message: 'What members report shows here.' },
];

function CommentsScreen({ accountId, navigation }) {
  const [view, setView] = useState('all');
  const list = usePagedList(COMMENTS, { accountId, view });
  const { title, message } = VIEWS.find(({ value }) => value === view);

  return (
    <StaffListScreen
      feature="Moderation"
      heading={{ title: 'Comments', onBack: navigation.goBack }}
      controls={<ChoiceGroup options={VIEWS} value={view} onChange={setView} />}
      list={list}
      empty={{ icon: 'chatbubbles-outline', title, message }}
      renderItem={(comment) => <CommentCard key={comment.id} accountId={accountId} comment={comment} />}
    />
  );
}

export default withAccount(CommentsScreen);
