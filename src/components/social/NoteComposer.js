import { useRef, useState } from 'react';
import { View } from 'react-native';

import {
  confirmPublicPosting,
  MAX_NOTE_LENGTH,
  noteLength,
  postNote,
  readNoteDraft,
  saveNoteDraft,
} from '../../commands/socialNotes';
import useAccount from '../../hooks/useAccount';
import useAction, { runCommand } from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import useRead from '../../hooks/useRead';
import { AppText, Button, Notice, TextField } from '../common';

const PUBLIC_QUESTION = {
  title: 'This is public',
  message:
    "Anyone can read what you post here, under the site's name. Other servers keep copies that you cannot recall.",
  choices: [
    { id: 'post', label: 'Post publicly', kind: 'filled' },
    { id: 'cancel', label: 'Cancel', kind: 'outlined' },
  ],
};

const UNCONFIRMED = 'The last try was not confirmed. The app looks for it before posting again.';

/** The box for a note, or with `inReplyTo` for a reply. What is typed is stored as it is typed. */
export default function NoteComposer({ accountId, inReplyTo = '', onPosted }) {
  const where = { accountId, inReplyTo };
  const { account } = useAccount();
  const { attempt, isBusy } = useAction();
  const { ask, toast } = useFeedback();
  const { data: draft } = useRead(readNoteDraft, where, ['social_drafts']);
  const [typed, setTyped] = useState(null);
  const [error, setError] = useState(null);
  const box = useRef(null);
  const text = typed ?? draft?.text ?? '';
  const length = noteLength(text);
  const noun = inReplyTo ? 'Reply' : 'Note';

  function type(next) {
    setTyped(next);
    setError(null);
    runCommand(saveNoteDraft, { ...where, text: next }).catch(({ message }) => setError(message));
  }

  // The reply sheet can be closed while it is still posting.
  const showFailure = (_field, { message }) => (box.current ? setError(message) : toast({ message, tone: 'danger' }));

  async function post() {
    if (!account.socialConfirmed && length <= MAX_NOTE_LENGTH) {
      if ((await ask(PUBLIC_QUESTION)) !== 'post' || !(await attempt(confirmPublicPosting, where)).ok) return;
    }
    setError(null);
    const { ok } = await attempt(postNote, { ...where, text }, { setError: showFailure });
    if (!ok) return;
    setTyped('');
    toast({ message: `${noun} posted` });
    onPosted();
  }

  return (
    <View ref={box} className="gap-3">
      <Notice tone="warning" icon="globe-outline" message="What you post is public and is sent to other servers." />
      <TextField
        multiline
        label={`Your ${noun.toLowerCase()}`}
        value={text}
        onChangeText={type}
        editable={Boolean(draft) && !isBusy}
        error={error}
        hint={draft?.isUnconfirmed && text && !isBusy ? UNCONFIRMED : undefined}
      />
      <View className="flex-row items-center justify-between gap-2">
        <AppText variant="caption" tone={length > MAX_NOTE_LENGTH ? 'danger' : 'muted'}>
          {length} / {MAX_NOTE_LENGTH}
        </AppText>
        <Button compact label={`Post ${noun.toLowerCase()}`} loading={isBusy} disabled={!length} onPress={post} />
      </View>
    </View>
  );
}
