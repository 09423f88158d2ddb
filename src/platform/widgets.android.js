import { FlexWidget, registerWidgetTaskHandler, requestWidgetUpdate, TextWidget } from 'react-native-android-widget';

import { colorsFor } from '../styles';

const opens = ({ link }) => ({ clickAction: 'OPEN_URI', clickActionData: { uri: link } });

function layoutOf({ heading, draft, counts, newPost }) {
  const colors = colorsFor('light');
  const line = (item, style) => (
    <TextWidget
      text={item.text}
      maxLines={1}
      truncate="END"
      style={{ width: 'match_parent', ...style }}
      {...opens(item)}
    />
  );
  const frame = {
    width: 'match_parent',
    height: 'match_parent',
    justifyContent: 'space-between',
    padding: 12,
    borderRadius: 16,
    backgroundColor: colors.bar,
  };
  const button = { textAlign: 'center', padding: 10, borderRadius: 22, backgroundColor: colors.accent };
  return (
    <FlexWidget style={frame} {...opens(heading)}>
      {line(heading, { fontSize: 12, color: colors.barMuted })}
      {line(draft, { fontSize: 15, fontWeight: 'bold', color: colors.onBar })}
      {line(counts, { fontSize: 12, color: colors.barMuted })}
      {line(newPost, { ...button, fontSize: 15, fontWeight: 'bold', color: colors.onAccent })}
    </FlexWidget>
  );
}

export const defineWidgetHandler = (readContent) =>
  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(layoutOf(await readContent())));

export const showInWidgets = (content) =>
  requestWidgetUpdate({ widgetName: 'BlogWidget', renderWidget: () => layoutOf(content) });
