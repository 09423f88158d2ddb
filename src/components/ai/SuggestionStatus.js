import { View } from 'react-native';

import { AppText, Button, Notice, Skeleton } from '../common';

function Unsupported({ offers, onChoose }) {
  return (
    <>
      <Notice
        tone="warning"
        title="Not supported on this phone"
        message={
          offers.length > 0
            ? 'There is no on-device model for this. Nothing has been sent, but you can ask a cloud model with your key.'
            : 'There is no on-device model for this. To use a cloud model, add a Gemini or Claude key in Settings.'
        }
      />
      {offers.map(({ id, name }) => (
        <Button key={id} label={`Send to ${name}`} icon="cloud-outline" onPress={() => onChoose(id)} />
      ))}
    </>
  );
}

/** A request that has no suggestion to show: still working, failed, or beyond this phone. */
export default function SuggestionStatus({ request, onClose }) {
  const { answer, failure, repeat } = request;
  const isWorking = !answer && !failure;
  return (
    <>
      {isWorking ? (
        <View role="status" className="gap-2">
          <AppText variant="caption">Working on a suggestion…</AppText>
          <Skeleton className="h-24 rounded-xl" />
        </View>
      ) : null}
      {failure ? (
        <>
          <Notice tone="danger" title="Nothing was changed" message={failure} />
          <Button label="Try again" onPress={() => repeat()} />
        </>
      ) : null}
      {answer ? <Unsupported offers={answer.offers} onChoose={(provider) => repeat({ provider })} /> : null}
      <Button label="Cancel" kind="outlined" onPress={onClose} />
    </>
  );
}
