import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { countRecipients } from '../commands/newsletters';
import { blankPostError, isBlank } from '../commands/postRules';
import { sendPost } from '../commands/publish';
import { countOf } from '../utils/text';
import useAction, { runCommand } from './useAction';
import useFeedback from './useFeedback';

export function movedHashtagsRemark(names) {
  const hashtags = names.map((name) => `#${name}`).join(' ');
  return names.length > 1
    ? `${hashtags} leave the end of the text and become tags.`
    : `${hashtags} leaves the end of the text and becomes a tag.`;
}

/** The editor's taps that queue something. Each saves first, and closes the editor once the post is in the outbox. */
export default function useSendPost({ accountId, localId }, copy) {
  const navigation = useNavigation();
  const { attempt, isBusy } = useAction();
  const { toast, ask } = useFeedback();
  const isSending = useRef(false);

  async function isReady() {
    if (!(await copy.flush())) return false;
    if (!isBlank(copy.getState().fields)) return true;
    toast({ message: blankPostError().message, tone: 'warning' });
    return false;
  }

  async function confirmMailing(newsletter) {
    const count = await runCommand(countRecipients, { accountId, newsletter }).catch(() => null);
    const audience = count === null ? 'its subscribers, who cannot be counted just now' : countOf(count, 'subscriber');
    const answer = await ask({
      title: `Send as ${newsletter.name}?`,
      message: `It will be e-mailed to ${audience}. An e-mail cannot be taken back.`,
      choices: [
        { id: 'send', label: 'Send', kind: 'filled' },
        { id: 'cancel', label: 'Cancel', kind: 'outlined' },
      ],
    });
    return answer === 'send';
  }

  async function queue(command, options, setError) {
    if (!(await isReady())) return;
    if (options.newsletter && !(await confirmMailing(options.newsletter))) return;
    const { ok, value } = await attempt(command, { localId, ...options }, { setError });
    if (!ok) return;
    if (!value.queued && value.notice) {
      toast({ message: `Not sent. ${value.notice}`, tone: 'warning' });
      return;
    }
    if (!value.queued) toast({ message: 'The site already has this version.', tone: 'info' });
    // The publish sheet has said so already; Save draft and Update have no sheet.
    if (command === sendPost && value.moved.length) toast({ message: movedHashtagsRemark(value.moved), tone: 'info' });
    if (navigation.isFocused()) navigation.goBack();
  }

  async function send(command, options = {}, setError = undefined) {
    if (isSending.current) return;
    isSending.current = true;
    await queue(command, options, setError).finally(() => (isSending.current = false));
  }

  return { send, isReady, isBusy };
}
