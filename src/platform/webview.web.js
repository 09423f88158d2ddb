// Stands in for react-native-webview in the browser, so that the editor runs there the page that it runs on phones.
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

// Placed ahead of the page's own Content-Security-Policy, as a WebView's bridge is.
const BRIDGE = `<script>
window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, parent.origin) };
addEventListener('message', (event) => event.source === parent || event.stopImmediatePropagation(), true);
</script>`;

const FRAME = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function WebView({ ref, source, title, onMessage }) {
  const frame = useRef(null);

  useImperativeHandle(ref, () => ({
    postMessage: (data) => frame.current?.contentWindow?.postMessage(data, window.origin),
  }));

  useLayoutEffect(() => {
    const receive = ({ source: sender, data }) => {
      if (sender && sender === frame.current?.contentWindow) onMessage({ nativeEvent: { data } });
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return <iframe ref={frame} title={title} srcDoc={source.html.replace('<head>', `<head>${BRIDGE}`)} style={FRAME} />;
}

export default WebView;
