import { View } from 'react-native';
import ChoiceChip from './ChoiceChip';
import FieldFrame from './FieldFrame';

export default function ChoiceGroup({ label, options, value, onChange, hint, error, disabled, className }) {
  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <ChoiceChip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            disabled={disabled || option.disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
