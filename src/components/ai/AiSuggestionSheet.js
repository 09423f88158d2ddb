import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Button, Notice, Sheet, TextField } from '../common';
import useAskBeforeClosing from '../../hooks/useAskBeforeClosing';
import useIsCramped from '../../hooks/useIsCramped';
import SuggestionStatus from './SuggestionStatus';

const Column = ({ title, className, children }) => (
  <View role="group" aria-label={title} className={`min-w-0 gap-1.5 rounded-xl p-3 ${className}`}>
    <AppText variant="overline">{title}</AppText>
    {children}
  </View>
);

const plainly = (text) => ({ preview: <AppText selectable>{text}</AppText> });

/**
 * Follows one `useSuggestion` request. `children` show until something is asked.
 * `present(text)` gives `{ preview, warning }` for a wording, and `problem` says why it could not be kept.
 */
export default function AiSuggestionSheet({
  title,
  request,
  original,
  present = plainly,
  problem,
  onKeep,
  onClose,
  children,
}) {
  const [edited, setEdited] = useState(null);
  const [isKeeping, setIsKeeping] = useState(false);
  const suggested = request.answer?.text;
  const text = edited ?? suggested;
  const close = useAskBeforeClosing(text !== suggested, onClose);

  const [pair, half] = useIsCramped() ? ['gap-2', ''] : ['flex-row gap-2', 'flex-1'];

  async function keep() {
    setIsKeeping(true);
    await onKeep(text.trim());
    setIsKeeping(false);
  }

  if (text === undefined) {
    return (
      <Sheet visible title={title} onClose={close}>
        {request.isIdle ? children : <SuggestionStatus request={request} onClose={onClose} />}
      </Sheet>
    );
  }

  const { preview, warning } = present(text);
  return (
    <Sheet visible title={title} onClose={close}>
      {request.answer.isSample ? (
        <Notice title="Sample suggestion" message="The demo shows fixed text and sends nothing." />
      ) : (
        <AppText variant="caption">{request.answer.modelName} suggests this. Check it before you keep it.</AppText>
      )}
      <View className={pair}>
        <Column title="Original" className={`bg-sunken ${half}`}>
          {original}
        </Column>
        <Column title="Suggestion" className={`bg-primary-tint ${half}`}>
          {preview}
        </Column>
      </View>
      {edited === null ? null : (
        <TextField label="Your wording" value={edited} onChangeText={setEdited} multiline autoFocus />
      )}
      {warning ? <Notice tone="warning" message={warning} /> : null}
      {problem ? <Notice tone="danger" message={problem} /> : null}
      <Button label="Keep" onPress={keep} loading={isKeeping} disabled={!text.trim()} />
      <View className={pair}>
        {edited === null ? (
          <Button label="Edit" kind="outlined" className={half} onPress={() => setEdited(suggested)} />
        ) : null}
        <Button label="Discard" kind="danger" className={half} onPress={onClose} />
      </View>
    </Sheet>
  );
}
