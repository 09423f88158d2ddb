import { useState } from 'react';
import { View } from 'react-native';

import { readTags } from '../../commands/timeline';
import { foldText } from '../../content';
import useRead from '../../hooks/useRead';
import { AppText, ChoiceGroup, SearchField } from '../common';

const SHOWN = 8;

/** The most used tags, and a search for the rest. */
export default function TagChoice({ accountId, value, onChange }) {
  const { data: tags = [] } = useRead(readTags, { accountId }, ['posts']);
  const [typed, setTyped] = useState('');
  if (!tags.length && !value) return null;

  const sought = foldText(typed.trim());
  const found = tags.map(({ name }) => name).filter((name) => foldText(name).includes(sought));
  const names = [...new Set([...found.slice(0, SHOWN), value].filter(Boolean))];
  const options = [{ value: null, label: 'Any tag' }, ...names.map((name) => ({ value: name, label: name }))];

  return (
    <View className="gap-2">
      <ChoiceGroup label="Tag" options={options} value={value} onChange={onChange} />
      {sought && !found.length ? <AppText variant="caption">No tag has that name.</AppText> : null}
      {tags.length > SHOWN ? <SearchField label="Find a tag" value={typed} onChangeText={setTyped} /> : null}
    </View>
  );
}
