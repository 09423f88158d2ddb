// Stands in for react-native-webview under jest. It speaks the editor page's protocol and holds the body as a
// string of editor HTML; what the page itself does with keys is covered by the browser tests.
import { act, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { escapeHtml } from '../../../src/content';
import { CHANNEL, SETUP_ID } from '../../../src/editor-page/protocol';

const EMPTY_LINES = /(<p( data-gap(="")?)?><br><\/p>)+$/;
const LAST_PARAGRAPH = /<p>((?:(?!<p>).)*)<\/p>$/s;
const pages = [];

function createPage(source) {
  const setup = JSON.parse(new RegExp(`id="${SETUP_ID}">(.*?)</script>`, 's').exec(source.html)[1]);
  const page = {
    settings: setup.settings,
    commands: [],
    tell: (name, data) =>
      page.props.onMessage({ nativeEvent: { data: JSON.stringify({ type: CHANNEL, name, data }) } }),
    change(html) {
      page.html = html;
      page.changed = true;
      page.tell('edited');
      page.tell('text', html);
    },
  };
  const card = (key) => new RegExp(`<figure[^>]* data-card="${key}".*?</figure>`, 's');
  const swapCard = ({ key, html = '' }) => page.change(page.html.replace(card(key), () => html));
  const answers = {
    html: () => (page.changed ? page.html : null),
    link: () => ({ url: '', hasText: false }),
    passage() {
      const html = LAST_PARAGRAPH.exec(page.html.replace(EMPTY_LINES, ''))?.[1];
      return html ? { token: page.html, html } : null;
    },
    replacePassage({ token, html }) {
      if (token !== page.html) return false;
      page.change(page.html.replace(EMPTY_LINES, '').replace(LAST_PARAGRAPH, () => `<p>${html}</p>`));
      return true;
    },
  };
  const commands = {
    ask: ({ id, question, data }) => page.tell('answer', { id, answer: answers[question](data) }),
    open(html) {
      page.html = html;
      page.tell('ready');
    },
    configure: (settings) => (page.settings = settings),
    insert: (html) => page.change(page.html.replace(EMPTY_LINES, '') + html),
    replaceCard: swapCard,
    removeCard: swapCard,
    fillCard: swapCard,
  };
  page.receive = async (message) => {
    const { type, name, data } = JSON.parse(message);
    page.commands.push({ name, data });
    await null;
    if (type === CHANNEL && !page.frozen) commands[name]?.(data);
  };
  page.update = (props) => (page.props = props);
  return page;
}

export function WebView({ ref, ...props }) {
  const [page] = useState(() => createPage(props.source));
  useLayoutEffect(() => {
    page.update(props);
  });
  useImperativeHandle(ref, () => ({ postMessage: page.receive, requestFocus() {} }), [page]);
  useEffect(() => {
    pages.push(page);
    page.tell('started');
    return () => pages.splice(pages.indexOf(page), 1);
  }, [page]);
  return <View accessible aria-label="Post body" />;
}

export default WebView;

// The newest open page: `html`, `settings`, the `commands` it was sent and the WebView's `props`.
// Set `frozen` to have it stop answering.
export const editorPage = () => pages.findLast((page) => page.html !== undefined);

// The page of an editor that was built ahead of time, and has no post yet.
export const sparePage = () => pages.find((page) => page.html === undefined);

async function withPage(action) {
  await waitFor(() => expect(editorPage()).toBeDefined());
  await act(async () => action(editorPage()));
}

// Replaces the body with editor HTML.
export const setBody = (html) => withPage((page) => page.change(html));

// Adds a paragraph for each line of `text` at the end of the body.
export const typeInBody = (text) =>
  withPage((page) => {
    const paragraphs = text.split('\n').map((line) => `<p>${escapeHtml(line) || '<br>'}</p>`);
    page.change(page.html.replace(EMPTY_LINES, '') + paragraphs.join(''));
  });

export const pasteInBody = (clipboard) =>
  withPage((page) => page.tell('paste', { html: '', text: '', onEmptyLine: true, ...clipboard }));

// Taps the first card of a Lexical type, such as "image".
export const tapCard = (type) =>
  withPage((page) => page.tell('card', new RegExp(`data-card="([^"]*)" data-type="${type}"`).exec(page.html)[1]));

export const killPage = () =>
  withPage(({ props }) => (props.onContentProcessDidTerminate ?? props.onRenderProcessGone)({ nativeEvent: {} }));
