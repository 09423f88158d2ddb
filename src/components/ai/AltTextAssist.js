import { Keyboard, View } from 'react-native';

import { suggestAltText } from '../../commands/ai';
import { oneLine } from '../../utils/text';
import { AppText, Button } from '../common';
import AiSuggestionSheet from './AiSuggestionSheet';
import OriginalImage from './OriginalImage';
import useDestination from './useDestination';
import useSuggestion from './useSuggestion';

export default function AltTextAssist({ src, onKeep }) {
  const request = useSuggestion(suggestAltText);
  const destination = useDestination();

  function start() {
    Keyboard.dismiss();
    request.start({ src });
  }

  function keep(text) {
    onKeep(oneLine(text));
    request.reset();
  }

  return (
    <View className="items-start gap-1">
      <Button label="Suggest alt text" icon="sparkles-outline" kind="outlined" compact onPress={start} />
      {destination ? (
        <AppText variant="caption">Sends a small copy, without its location, to {destination}.</AppText>
      ) : null}
      {request.isIdle ? null : (
        <AiSuggestionSheet
          title="Alt text suggestion"
          request={request}
          original={<OriginalImage src={src} />}
          onKeep={keep}
          onClose={request.reset}
        />
      )}
    </View>
  );
}
