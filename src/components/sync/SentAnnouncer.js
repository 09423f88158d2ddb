import { useSelector } from 'react-redux';

import useFeedback from '../../hooks/useFeedback';
import usePostActions from '../../hooks/usePostActions';
import useRuntimeEvent from '../../hooks/useRuntimeEvent';
import { feelSuccess } from '../../platform/haptics';
import { selectAccount } from '../../store/sessionSlice';

const AFTER_CHANGE = { published: 'Published', sent: 'Sent', scheduled: 'Scheduled', draft: 'Back to draft' };

/** Says when a post has reached the site. Only then, never at the tap, does the app say "Published". */
export default function SentAnnouncer() {
  const account = useSelector(selectAccount);
  const { toast } = useFeedback();
  const { view } = usePostActions();

  useRuntimeEvent('sent', ({ accountId, status, url, intent }) => {
    if (accountId !== account?.id) return;
    const isDraft = status === 'draft';
    const label = status === 'published' ? 'View on site' : 'Preview on site';
    const message = intent ? AFTER_CHANGE[status] : isDraft ? 'Draft saved to the site' : 'Updated on the site';
    toast({ message, action: account.isDemo ? undefined : { label, onPress: () => view(url) } });
    if (!isDraft) feelSuccess();
  });

  return null;
}
