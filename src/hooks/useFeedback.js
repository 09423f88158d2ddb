import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { askQuestion, showToast } from '../store/feedbackSlice';

export function useFeedback() {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      toast: (toast) => dispatch(showToast(toast)),
      ask: (question) => dispatch(askQuestion(question)),
    }),
    [dispatch],
  );
}

export default useFeedback;
