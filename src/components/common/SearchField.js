import { useState } from 'react';
import { View } from 'react-native';
import BareInput from './BareInput';
import Icon from './Icon';
import IconButton from './IconButton';

const INPUT = { minHeight: 44, paddingHorizontal: 8, paddingVertical: 8 };

export default function SearchField({ label = 'Search', value, onChangeText, className = '', ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-full border bg-sunken pl-4 ${focused ? 'border-primary' : 'border-sunken'} ${className}`}
    >
      <Icon name="search" size={18} tone="muted" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={INPUT}
        {...props}
      />
      {value ? (
        <IconButton icon="close-circle" size={18} label="Clear" tone="muted" onPress={() => onChangeText('')} />
      ) : null}
    </View>
  );
}
