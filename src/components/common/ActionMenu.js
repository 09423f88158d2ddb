import { View } from 'react-native';
import Icon from './Icon';
import ListRow from './ListRow';
import Sheet from './Sheet';

// Actions that carry `selected` are a choice of one.
export default function ActionMenu({ visible, onClose, title, actions }) {
  if (!visible) return null;
  return (
    <Sheet visible onClose={onClose} title={title}>
      <View>
        {actions.filter(Boolean).map(({ label, icon, hint, danger, selected, disabled, onPress }, index) => (
          <ListRow
            key={index}
            role={selected === undefined ? 'button' : 'radio'}
            aria-label={label}
            aria-checked={selected}
            accessibilityHint={hint}
            title={label}
            subtitle={hint}
            icon={icon}
            danger={danger}
            disabled={disabled}
            chevron={false}
            right={selected ? <Icon name="checkmark" tone="primary" /> : null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
