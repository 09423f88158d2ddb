import { useState } from 'react';
import { View } from 'react-native';

import { lengthProblem } from '../../commands/postRules';
import { readKnownTags, suggestTags, tagNamesIn } from '../../commands/tags';
import useRead from '../../hooks/useRead';
import { AppText, Button, ChoiceChip, Sheet, TextField } from '../common';

function Chips({ title, names, icon, verb, onPress }) {
  if (!names.length) return null;
  return (
    <View className="gap-2">
      <AppText variant="overline">{title}</AppText>
      <View className="flex-row flex-wrap gap-2">
        {names.map((name) => (
          <ChoiceChip
            key={name}
            role="button"
            label={name}
            aria-label={`${verb} ${name}`}
            icon={icon}
            onPress={() => onPress(name)}
          />
        ))}
      </View>
    </View>
  );
}

export default function TagSheet({ accountId, tags, onAdd, onRemove, onClose }) {
  const [typed, setTyped] = useState('');
  const { data: known = [] } = useRead(readKnownTags, { accountId });
  const names = tagNamesIn(typed);
  const problem = names.map((name) => lengthProblem('tag', name)).find(Boolean);

  function add(chosen) {
    onAdd(chosen);
    setTyped('');
  }

  function finish() {
    if (names.length && !problem) onAdd(names);
    onClose();
  }

  return (
    <Sheet visible title="Tags" onClose={finish}>
      <Chips title="On this post" names={tags.map(({ name }) => name)} icon="close" verb="Remove" onPress={onRemove} />
      <TextField
        label="Tag name"
        hint="A #hashtag in the text becomes a tag too."
        error={problem}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => !problem && add(names)}
        submitBehavior="submit"
        enterKeyHint="done"
      />
      <Chips
        title="From your site"
        names={suggestTags(known, names.at(-1) ?? '', tags)}
        icon="add"
        verb="Add"
        onPress={(name) => add([...names.slice(0, -1), name])}
      />
      <Button label="Done" disabled={Boolean(problem)} onPress={finish} />
    </Sheet>
  );
}
