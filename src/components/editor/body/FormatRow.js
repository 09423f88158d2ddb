import { useState } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { fonts } from '../../../styles';
import FormatButton from './FormatButton';
import usePageEvent from './usePageEvent';

const BOLD = { fontFamily: fonts.bold, fontSize: 19 };
const LARGE = { fontFamily: fonts.semibold, fontSize: 22 };
const SMALL = { fontFamily: fonts.semibold, fontSize: 15 };
const SLANTED = { fontFamily: fonts.medium, fontSize: 19, transform: [{ skewX: '-14deg' }] };
const STRUCK = { fontFamily: fonts.medium, fontSize: 19, textDecorationLine: 'line-through' };
const QUOTE_MARK = { fontFamily: fonts.bold, fontSize: 34, lineHeight: 44, paddingTop: 14 };

const BUTTON_WIDTH = 44;
const TAKEN_WIDTH = 2 * BUTTON_WIDTH + 9;

// Spreads the buttons so that the last in view is cut in half, which shows that the row scrolls.
function gapFor(screenWidth) {
  const room = screenWidth - TAKEN_WIDTH - BUTTON_WIDTH / 2;
  return room / Math.floor(room / BUTTON_WIDTH) - BUTTON_WIDTH;
}

// In a browser, pressing a button would take the focus, and the caret with it, from the page.
const keepCaret = (event) => event.preventDefault();

export default function FormatRow({ session, isPageReady, addingImages, onImage, onLink, onLinkCard, onAiEdit }) {
  const [active, setActive] = useState({});
  const { width } = useWindowDimensions();
  usePageEvent(session, 'formats', setActive);

  // The buttons can do nothing until the page is up, and drawing them first would hold the text back.
  if (!isPageReady) return <View className="h-[52px] bg-bar" />;

  const send = session.sendWithKeyboard;
  const toggle = (format) => ({ selected: Boolean(active[format]), onPress: () => send('format', format) });

  return (
    <View role="toolbar" aria-label="Formatting" className="flex-row bg-bar py-1" onMouseDown={keepCaret}>
      <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
        <View className="flex-row px-1" style={{ gap: gapFor(width) }}>
          <FormatButton
            label="Add image"
            icon={addingImages ? 'hourglass-outline' : 'image-outline'}
            onPress={onImage}
          />
          <FormatButton label="Bold" glyph="B" glyphStyle={BOLD} {...toggle('bold')} />
          <FormatButton label="Italic" glyph="I" glyphStyle={SLANTED} {...toggle('italic')} />
          <FormatButton label="Link" icon="link" selected={Boolean(active.link)} onPress={onLink} />
          <FormatButton label="Heading" glyph="H" glyphStyle={LARGE} {...toggle('h2')} />
          <FormatButton label="Bulleted list" icon="list" {...toggle('ul')} />
          {onAiEdit ? <FormatButton label="AI edit" icon="sparkles-outline" onPress={() => onAiEdit()} /> : null}
          <FormatButton label="Subheading" glyph="H" glyphStyle={SMALL} {...toggle('h3')} />
          <FormatButton label="Numbered list" glyph="1." {...toggle('ol')} />
          <FormatButton label="Quote" glyph="“" glyphStyle={QUOTE_MARK} {...toggle('blockquote')} />
          <FormatButton label="Strikethrough" glyph="S" glyphStyle={STRUCK} {...toggle('strike')} />
          <FormatButton label="Code" icon="code-slash" {...toggle('code')} />
          <FormatButton label="Divider" icon="remove" onPress={() => send('insert', '<hr>')} />
          <FormatButton label="Link card" icon="bookmark-outline" onPress={onLinkCard} />
          {Platform.OS === 'ios' ? (
            <FormatButton label="Hide keyboard" icon="chevron-down" onPress={session.blur} />
          ) : null}
        </View>
      </ScrollView>
      <View className="flex-row border-l border-bar-muted/30 px-0.5">
        <FormatButton label="Undo" icon="arrow-undo-outline" disabled={!active.canUndo} onPress={() => send('undo')} />
        <FormatButton label="Redo" icon="arrow-redo-outline" disabled={!active.canRedo} onPress={() => send('redo')} />
      </View>
    </View>
  );
}
