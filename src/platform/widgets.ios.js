/* global Link, Spacer, VStack, containerBackground, font, foregroundStyle, lineLimit, widgetURL */
/* eslint react/jsx-no-undef: [error, { allowGlobals: true }] */
import { createWidget } from 'expo-widgets';

import { colorsFor } from '../styles';

// This function is compiled to a string and run by the widget, so it can use only its props and @expo/ui's names,
// which are globals there. Importing them would only add the library to the app's own bundle.
// A small widget has one tap target, which is New post; in a medium one each line is its own.
function BlogWidget({ heading, draft, counts, newPost, colors }) {
  'widget';
  const line = (item, color, size, weight, lines) => (
    <Link destination={item.link}>
      <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(lines)]}>{item.text}</Text>
    </Link>
  );
  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[containerBackground(colors.bar, 'widget'), widgetURL(newPost.link)]}
    >
      {line(heading, colors.barMuted, 12, 'semibold', 1)}
      {line(draft, colors.onBar, 15, 'bold', 2)}
      {line(counts, colors.barMuted, 12, 'regular', 1)}
      <Spacer />
      {line(newPost, colors.accent, 17, 'bold', 1)}
    </VStack>
  );
}

let widget = null;

/** iOS draws the widget from what the app last gave it, and never starts the app to ask. */
export function defineWidgetHandler() {}

export async function showInWidgets(content) {
  const { bar, barMuted, onBar, accent } = colorsFor('light');
  const props = { ...content, colors: { bar, barMuted, onBar, accent } };
  widget ??= createWidget('BlogWidget', BlogWidget, props);
  widget.updateSnapshot(props);
}
