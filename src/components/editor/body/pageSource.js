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

// pell's page with ours added. The post rides along as JSON, which saves a round trip before it shows.
export function pageSource({ html, settings }) {
  const nonce = randomUUID();
  const setup = JSON.stringify({ html, settings, placeholder: PLACEHOLDER, pasteLimit: MAX_PASTE_LENGTH }).replace(
    /</g,
    '\\u003c',
  );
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
