import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import useFeedback from '../../../hooks/useFeedback';
import useTheme from '../../../hooks/useTheme';
import BodySheet from './BodySheet';
import EditorPage from './EditorPage';
import FormatRow from './FormatRow';
import KeyboardSpace from './KeyboardSpace';
import { createPageSession } from './pageSession';
import useInsertions from './useInsertions';
import usePageEvent from './usePageEvent';

const PAYWALL_QUESTION = {
  title: 'Remove the paywall?',
  message: 'It marks where the free preview ends. Without it, who can read the whole post depends on Post settings.',
  choices: [
    { id: 'keep', label: 'Keep paywall', kind: 'filled' },
    { id: 'remove', label: 'Remove paywall', kind: 'danger' },
  ],
};

// Fills the screen down to its bottom edge, and makes its own room for the keyboard and the home bar.
// The page loads while `lexical` is still undefined. It is then read once: remount, by key, to show another body.
export default function BodyEditor({
  ref,
  lexical,
  siteUrl,
  readOnly,
  autoFocus,
  header,
  footer,
  onEdit,
  onReady,
  pickImages,
  loadPreview,
  fetchLink,
  onMakeCover,
  renderAltAssist,
  onAiEdit,
}) {
  const { colors } = useTheme();
  const { ask } = useFeedback();
  const [session] = useState(createPageSession);
  const [sheet, setSheet] = useState(null);
  const [isPageReady, setIsPageReady] = useState(false);
  const insertions = useInsertions(session, { siteUrl, pickImages, loadPreview, fetchLink });

  useLayoutEffect(() => {
    if (lexical !== undefined) session.open(lexical, siteUrl);
  }, [lexical, session, siteUrl]);

  useImperativeHandle(
    ref,
    () => ({
      getLexical: session.getLexical,
      latestLexical: session.latestLexical,
      focus: () => session.sendWithKeyboard('focusBody'),
      blur: session.blur,
      getPassage: () => session.ask('passage'),
      replacePassage: async (token, html) => Boolean(await session.ask('replacePassage', { token, html })),
    }),
    [session],
  );

  function openSheet(next) {
    session.blur();
    setSheet(next);
  }

  async function openLinkSheet() {
    const link = await session.ask('link');
    if (link) openSheet({ kind: 'link', link });
  }

  usePageEvent(session, 'ready', () => {
    if (autoFocus && !readOnly) session.sendWithKeyboard('focusBody');
    setIsPageReady(true);
    onReady?.();
  });
  usePageEvent(session, 'edited', () => onEdit?.());
  usePageEvent(session, 'card', (key) => openSheet({ kind: 'card', key }));
  usePageEvent(session, 'paywall', async () => {
    session.blur();
    if ((await ask(PAYWALL_QUESTION)) === 'remove') session.send('removePaywall');
  });

  return (
    <View className="flex-1 bg-surface">
      {header}
      <EditorPage session={session} readOnly={readOnly} />
      {footer}
      {readOnly ? null : (
        <FormatRow
          session={session}
          isPageReady={isPageReady}
          addingImages={insertions.addingImages}
          onImage={insertions.addImages}
          onLink={openLinkSheet}
          onLinkCard={() => openSheet({ kind: 'linkCard' })}
          onAiEdit={onAiEdit}
        />
      )}
      <KeyboardSpace color={readOnly ? colors.surface : colors.bar} />
      {sheet ? (
        <BodySheet
          key={sheet.key ?? sheet.kind}
          sheet={sheet}
          session={session}
          insertions={insertions}
          siteUrl={siteUrl}
          loadPreview={loadPreview}
          renderAltAssist={renderAltAssist}
          onMakeCover={onMakeCover}
          onClose={() => setSheet(null)}
        />
      ) : null}
    </View>
  );
}
