import { useDispatch, useSelector } from 'react-redux';
import { answerQuestion } from '../../store/feedbackSlice';
import Dialog from './Dialog';
import Overlay from './Overlay';

// Shows the questions of useFeedback's `ask`, one at a time. Belongs inside OverlayProvider.
export default function DialogHost() {
  const dispatch = useDispatch();
  const question = useSelector((state) => state.feedback.dialogs[0]);
  if (!question) return null;

  const { id, ...content } = question;
  return (
    <Overlay key={id}>
      <Dialog {...content} onAnswer={(choiceId) => dispatch(answerQuestion(id, choiceId))} />
    </Overlay>
  );
}
