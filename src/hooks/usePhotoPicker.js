import { useCallback } from 'react';

import { pickImages } from '../commands/images';
import { openSystemSettings } from '../platform/links';
import { runCommand } from './useAction';
import useFeedback from './useFeedback';

const NO_PERMISSION = {
  title: 'Photos are not allowed',
  message: 'To add an image, allow this app to use your photos in the system settings.',
  choices: [
    { id: 'settings', label: 'Open settings', kind: 'filled' },
    { id: 'cancel', label: 'Not now', kind: 'outlined' },
  ],
};

/** Picks photos into a post's storage, and resolves with those that could be kept. It explains the others itself. */
export default function usePhotoPicker({ accountId, localId }) {
  const { toast, ask } = useFeedback();
  return useCallback(
    async ({ multiple = true } = {}) => {
      try {
        const { images, problems } = await runCommand(pickImages, { accountId, localId, multiple });
        if (problems.length) toast({ message: problems.join(' '), tone: 'danger' });
        return images;
      } catch (error) {
        if (error.code !== 'photo-permission') toast({ message: error.message, tone: 'danger' });
        else if ((await ask(NO_PERMISSION)) === 'settings') await openSystemSettings();
        return [];
      }
    },
    [accountId, ask, localId, toast],
  );
}
