import useFeedback from './useFeedback';

// Closing a sheet that holds typed text asks first.
export default function useAskBeforeClosing(isDirty, onClose) {
  const { ask } = useFeedback();
  return async () => {
    if (!isDirty) return onClose();
    const choice = await ask({
      title: 'Discard what you typed?',
      choices: [
        { id: 'keep', label: 'Keep editing', kind: 'filled' },
        { id: 'discard', label: 'Discard', kind: 'danger' },
      ],
    });
    if (choice === 'discard') onClose();
  };
}
