import { useEffect, useMemo, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import useTheme from '../../../hooks/useTheme';
import { pageSource } from './pageSource';
import SealedEditor from './SealedEditor';

export default function EditorPage({ session, readOnly }) {
  const { attach, receive } = session;
  const { colors, dark } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Android's WebView applies the system's text size by itself.
  const scale = Platform.OS === 'ios' ? fontScale : 1;
  const settings = useMemo(
    () => ({ palette: colors, dark, fontScale: scale, readOnly: Boolean(readOnly) }),
    [colors, dark, scale, readOnly],
  );
  const openPage = (number) => ({ number, source: pageSource(settings) });
  const [page, setPage] = useState(() => openPage(0));

  useEffect(() => session.send('configure', settings), [session, settings]);

  // Android cannot use a WebView again once its process has gone.
  const reopen = () => {
    session.pageLost();
    setPage(openPage(page.number + 1));
  };

  return (
    <SealedEditor
      key={page.number}
      ref={attach}
      html={page.source}
      title="Editor"
      useContainer={false}
      style={{ backgroundColor: colors.surface }}
      allowsLinkPreview={false}
      thirdPartyCookiesEnabled={false}
      onMessage={receive}
      onContentProcessDidTerminate={reopen}
      onRenderProcessGone={reopen}
    />
  );
}
