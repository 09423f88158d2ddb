import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { EDITS, passageToHtml, readPassage, reword } from '../../ai';
import { suggestEdit } from '../../commands/ai';
import { keepVersion } from '../../commands/history';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import { AppText, Button, Notice, Sheet } from '../common';
import AiSuggestionSheet from './AiSuggestionSheet';
import PassageText from './PassageText';
import useDestination from './useDestination';
import useSuggestion from './useSuggestion';

const TITLE = 'AI edit';
const CHANGED_MEANWHILE = 'That text has changed since you asked, so it was left as it is. Discard this and ask again.';

function present(passage, wording) {
  const reworded = reword(passage, wording);
  const dropped = reworded.droppedLinks.map((words) => `“${words}”`).join(', ');
  return {
    preview: <PassageText passage={reworded} />,
    warning: dropped && `Keeping this removes the link on ${dropped}. Edit those words back in to keep it.`,
  };
}

function PassageEdit({ passage, localId, replace, onClose }) {
  const request = useSuggestion(suggestEdit);
  const destination = useDestination();
  const { attempt } = useAction();
  const { toast } = useFeedback();
  const [problem, setProblem] = useState(null);

  async function keep(wording) {
    const reworded = reword(passage, wording);
    if (reworded.text === passage.text) return onClose();
    if (!(await attempt(keepVersion, { localId })).ok) return;
    if (!(await replace(passageToHtml(reworded)))) return setProblem(CHANGED_MEANWHILE);
    toast({ message: 'Edit kept. The earlier version is in History.' });
    onClose();
  }

  return (
    <AiSuggestionSheet
      title={TITLE}
      request={request}
      original={<PassageText passage={passage} />}
      present={(wording) => present(passage, wording)}
      problem={problem}
      onKeep={keep}
      onClose={onClose}
    >
      <View className="rounded-xl bg-sunken p-3">
        <PassageText passage={passage} numberOfLines={6} />
      </View>
      {Object.entries(EDITS).map(([edit, { label }]) => (
        <Button key={edit} label={label} kind="outlined" onPress={() => request.start({ passage, edit })} />
      ))}
      <AppText variant="caption">
        {destination ? `Sends this passage to ${destination}.` : 'Nothing leaves this phone.'} You choose whether to
        keep the result.
      </AppText>
    </AiSuggestionSheet>
  );
}

function OpenAiEditSheet({ getPassage, replacePassage, localId, onClose }) {
  const [taken, setTaken] = useState();
  const take = useEffectEvent(async () => (await getPassage()) ?? null);

  useEffect(() => {
    take().then(setTaken);
  }, []);

  if (taken === undefined) return null;
  if (taken === null) {
    return (
      <Sheet visible title={TITLE} onClose={onClose}>
        <Notice message="Tap in a paragraph, or select some words, and then choose AI edit." />
      </Sheet>
    );
  }
  return (
    <PassageEdit
      passage={readPassage(taken.html)}
      localId={localId}
      replace={(html) => replacePassage(taken.token, html)}
      onClose={onClose}
    />
  );
}

// Mounted afresh at each opening, so that no passage or answer outlives the sheet.
export default function AiEditSheet({ visible, ...props }) {
  return visible ? <OpenAiEditSheet {...props} /> : null;
}
