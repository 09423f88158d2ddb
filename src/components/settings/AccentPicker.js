import { Pressable, View } from 'react-native';

import { accents } from '../../styles';
import { Icon } from '../common';
import FieldFrame from '../common/FieldFrame';

export default function AccentPicker({ label, value, onChange, error }) {
  return (
    <FieldFrame label={label} hint={accents[value]?.label} error={error}>
      <View role="radiogroup" aria-label={label} className="max-w-xs flex-row flex-wrap justify-between">
        {Object.entries(accents).map(([name, accent]) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={accent.label}
            aria-checked={name === value}
            className="h-11 w-11 items-center justify-center rounded-full active:opacity-70"
            style={{ backgroundColor: accent.color }}
            onPress={() => onChange(name)}
          >
            {name === value && <Icon name="checkmark" tone="on-accent" />}
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
