import { View } from 'react-native';

import { Button, ChoiceGroup, Sheet, SwitchRow } from '../common';
import { STATUSES } from './postLabels';
import TagChoice from './TagChoice';

const STATUS_OPTIONS = [
  { value: null, label: 'Any status' },
  ...Object.entries(STATUSES).map(([value, { label }]) => ({ value, label })),
];

/** Each choice applies at once to the list behind. */
export default function FilterSheet({ accountId, filters, onChange, onClose }) {
  const set = (name) => (value) => onChange({ ...filters, [name]: value });
  const hasFilters = Object.values(filters).some(Boolean);

  return (
    <Sheet visible title="Filter posts" onClose={onClose}>
      <ChoiceGroup label="Status" options={STATUS_OPTIONS} value={filters.status ?? null} onChange={set('status')} />
      <TagChoice accountId={accountId} value={filters.tag ?? null} onChange={set('tag')} />
      <View>
        <SwitchRow label="Has image" value={Boolean(filters.hasImage)} onChange={set('hasImage')} />
        <SwitchRow
          label="Unsynced"
          hint="Has changes that the site does not have yet"
          value={Boolean(filters.unsynced)}
          onChange={set('unsynced')}
        />
      </View>
      <View className="flex-row gap-2">
        <Button kind="outlined" label="Reset" disabled={!hasFilters} onPress={() => onChange({})} className="flex-1" />
        <Button label="Done" onPress={onClose} className="flex-1" />
      </View>
    </Sheet>
  );
}
