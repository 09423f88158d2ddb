import { View } from 'react-native';

import { ChoiceChip } from '../common';
import FieldFrame from '../common/FieldFrame';

/** Any number of `options`; `value` lists the chosen ones in the order they were picked. */
export default function CheckGroup({ label, options, value, onChange, hint, error, disabled }) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const isOn = value.includes(option.value);
          return (
            <ChoiceChip
              key={option.value}
              role="checkbox"
              label={option.label}
              icon={isOn ? 'checkmark' : undefined}
              selected={isOn}
              disabled={disabled}
              onPress={() => onChange(isOn ? value.filter((each) => each !== option.value) : [...value, option.value])}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}
