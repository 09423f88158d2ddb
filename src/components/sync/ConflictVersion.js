import { Text, View } from 'react-native';

import { AppText, Section } from '../common';

const MARKS = {
  mine: 'bg-success-tint font-body-semibold text-success underline',
  theirs: 'bg-warning-tint font-body-semibold text-warning underline',
};

function Passages({ passages, side, variant }) {
  return passages.map((parts, position) => (
    <AppText key={position} variant={variant} selectable>
      {parts.map(({ text, isChanged }, index) =>
        isChanged ? (
          <Text key={index} testID={`changed-${side}`} className={MARKS[side]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  ));
}

/** One side of a conflict, with what only it has marked. `details` are `[label, value]` of other fields that differ. */
export default function ConflictVersion({ heading, side, title, body, details }) {
  return (
    <Section title={heading} padded>
      {/* Focusable, so that a keyboard can scroll a long comparison. */}
      <View role="group" aria-label={heading} tabIndex={0} className="gap-4">
        <Passages
          passages={title[side].filter((parts) => parts.some(({ text }) => text))}
          side={side}
          variant="subheading"
        />
        <Passages passages={body[side]} side={side} variant="body" />
        {details.map(([label, value]) => (
          <AppText key={label} variant="caption">
            {label}: <Text className={MARKS[side]}>{value}</Text>
          </AppText>
        ))}
      </View>
    </Section>
  );
}
