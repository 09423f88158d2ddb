import { useForm, useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { styleAccount } from '../../commands/accounts';
import useAction from '../../hooks/useAction';
import { DEFAULT_ACCENT } from '../../styles';
import { AppText, Button, FormField, Sheet } from '../common';
import AccentPicker from './AccentPicker';

const SUGGESTIONS = ['✍️', '📷', '🌿', '☕', '🚲', '💡'];

export default function BlogStyleSheet({ account, onClose }) {
  const { attempt, isBusy } = useAction();
  const { control, handleSubmit, setError, setValue } = useForm({
    defaultValues: { emoji: account.emoji ?? '', accent: account.accent ?? DEFAULT_ACCENT },
  });
  const chosen = useWatch({ control, name: 'emoji' });

  const save = handleSubmit(async (style) => {
    if ((await attempt(styleAccount, { accountId: account.id, ...style }, { setError })).ok) onClose();
  });

  return (
    <Sheet visible title="Emoji and accent" onClose={onClose}>
      <FormField control={control} name="emoji" label="Emoji" hint="Type any one, or pick below." autoCorrect={false} />
      <View role="radiogroup" aria-label="Suggestions" className="max-w-xs flex-row flex-wrap justify-between">
        {SUGGESTIONS.map((emoji) => (
          <Pressable
            key={emoji}
            role="radio"
            aria-checked={emoji === chosen}
            className={`h-11 w-11 items-center justify-center rounded-full border-2 bg-sunken active:opacity-70 ${emoji === chosen ? 'border-primary' : 'border-sunken'}`}
            onPress={() => setValue('emoji', emoji, { shouldValidate: true })}
          >
            <AppText className="text-xl" allowFontScaling={false}>
              {emoji}
            </AppText>
          </Pressable>
        ))}
      </View>
      <FormField control={control} name="accent" as={AccentPicker} label="Accent" />
      <Button label="Save" loading={isBusy} onPress={save} />
    </Sheet>
  );
}
