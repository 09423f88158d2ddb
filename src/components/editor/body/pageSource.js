import { randomUUID } from 'expo-crypto';
import { createHTML } from 'react-native-pell-rich-editor';
import { MAX_PASTE_LENGTH } from '../../../content';
import { PAGE_SCRIPT, PAGE_STYLES } from '../../../editor-page/bundle';
import { SETUP_ID } from '../../../editor-page/protocol';

const PLACEHOLDER = 'Start writing…';

// Only the page's own two scripts run, and all that it may fetch is pictures.
const policy = (nonce) =>
  [
    "default-src 'none'",
    `script-src 'nonce-${nonce}'`,
    "style-src 'unsafe-inline'",
    'img-src data: https: http:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

// pell's page with ours added. It holds nothing of a post, which comes later in a message.
export function pageSource(settings) {
  const nonce = randomUUID();
  const setup = JSON.stringify({ settings, placeholder: PLACEHOLDER, pasteLimit: MAX_PASTE_LENGTH });
  const head = `<head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy(nonce)}"><meta name="referrer" content="no-referrer">`;
  const ours = `<script type="application/json" id="${SETUP_ID}">${setup}</script>
<script nonce="${nonce}">${PAGE_SCRIPT}</script></body>`;

  return createHTML({
    backgroundColor: settings.palette.surface,
    cssText: PAGE_STYLES,
    defaultParagraphSeparator: 'p',
    autoCapitalize: 'sentences',
    autoCorrect: true,
    useContainer: false,
    firstFocusEnd: false,
  })
    .replace('<html>', '<html lang="en">')
    .replace(/content="user-scalable[^"]*"/, 'content="width=device-width,initial-scale=1"')
    .replace('<head>', head)
    .replace('<script>', `<script nonce="${nonce}">`)
    .replace('</body>', () => ours);
}
