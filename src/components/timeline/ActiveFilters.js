import { ScrollView } from 'react-native';

import { Button, ChoiceChip } from '../common';
import { STATUSES } from './postLabels';

const CHIPS = { gap: 8 };

const LABELS = {
  period: (period) => period.label,
  tag: (tag) => `Tag: ${tag}`,
  status: (status) => (status === 'live' ? 'Published or sent' : STATUSES[status].label),
  hasImage: () => 'Has image',
  unsynced: () => 'Unsynced',
};

/** A chip for each filter that is on, which turns it off. */
export default function ActiveFilters({ filters, onChange }) {
  const names = Object.keys(LABELS).filter((name) => filters[name]);
  if (!names.length) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CHIPS}
    >
      {names.map((name) => {
        const label = LABELS[name](filters[name]);
        return (
          <ChoiceChip
            key={name}
            role="button"
            selected
            icon="close"
            label={label}
            aria-label={`Remove filter ${label}`}
            onPress={() => onChange({ ...filters, [name]: null })}
          />
        );
      })}
      {names.length > 1 ? <Button kind="ghost" compact label="Clear filters" onPress={() => onChange({})} /> : null}
    </ScrollView>
  );
}
