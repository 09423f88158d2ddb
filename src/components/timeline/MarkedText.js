import { Text } from 'react-native';

/** The pieces of a search result, to go inside an AppText. */
export default function MarkedText({ pieces }) {
  return pieces.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} className="bg-accent text-on-accent">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
