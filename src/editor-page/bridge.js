import { CHANNEL } from './protocol';

export function tell(name, data) {
  window.ReactNativeWebView.postMessage(JSON.stringify({ type: CHANNEL, name, data }));
}

export function obey(commands) {
  // iOS dispatches on the window and Android on the document; the capture phase sees both.
  window.addEventListener(
    'message',
    (event) => {
      const { type, name, data } = JSON.parse(event.data);
      if (type === CHANNEL) commands[name](data);
    },
    true,
  );
}
