import { useId, useState } from 'react';
import { View } from 'react-native';
import BareInput from './BareInput';
import FieldFrame from './FieldFrame';
import IconButton from './IconButton';

const ONE_LINE = { minHeight: 46, paddingHorizontal: 14, paddingVertical: 10 };
const MANY_LINES = { ...ONE_LINE, minHeight: 112, maxHeight: 260, paddingTop: 12, textAlignVertical: 'top' };
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

export default function TextField({ label, hint, error, secure, className, style, onFocus, onBlur, ...props }) {
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const restingEdge = focused ? 'border-primary' : 'border-outline';
  const locked = props.editable === false || props.readOnly;

  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId} className={className}>
      <View
        className={`flex-row items-center rounded-xl ${focused ? 'border-2 p-0' : 'border p-px'} ${locked ? 'bg-sunken' : 'bg-surface'} ${error ? 'border-danger' : restingEdge}`}
      >
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error || hint}
          secureTextEntry={Boolean(secure) && !revealed}
          {...((secure || props.monospace) && VERBATIM)}
          style={[props.multiline ? MANY_LINES : ONE_LINE, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {secure ? (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}
