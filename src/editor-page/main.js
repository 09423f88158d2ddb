// Runs in the editor's WebView after pell's script, and takes over the editable that pell made.
import { obey, tell } from './bridge';
import { disarm, disarmIfCaretMoved, fillCard, removeCard, replaceCard, watchCards } from './cards';
import { watchClipboard } from './clipboard';
import { afterComposition } from './composition';
import { closest, root } from './dom';
import { edit, redo, removePaywall, undo } from './edits';
import { toggleFormat } from './formats';
import { startHistory } from './history';
import { insertHtml } from './insert';
import { describeLink, removeLink, setLink } from './links';
import { replacePassage, takePassage } from './passage';
import { paintPreviews, showPreview } from './previews';
import { SETUP_ID } from './protocol';
import { pageHtml, reportFormats, sendText, showPlaceholder } from './report';
import { focusBody, rememberRange, revealCaret } from './selection';
import { loadPage, takeSnapshot } from './snapshot';
import { watchTyping } from './typing';
import { unfoldGradually } from './unfold';

const setup = JSON.parse(document.getElementById(SETUP_ID).textContent);

function configure({ palette, dark, fontScale, readOnly }) {
  const { style } = document.documentElement;
  for (const [name, color] of Object.entries(palette)) style.setProperty(`--${name}`, color);
  style.setProperty('--scale', fontScale);
  style.colorScheme = dark ? 'dark' : 'light';
  root.contentEditable = !readOnly;
  root.setAttribute('aria-readonly', readOnly);
}

function describeEditable(placeholder) {
  document.documentElement.style.setProperty('--placeholder', JSON.stringify(placeholder));
  root.setAttribute('role', 'textbox');
  root.setAttribute('aria-label', 'Post body');
  root.setAttribute('aria-multiline', 'true');
  root.setAttribute('aria-placeholder', placeholder);
  root.setAttribute('autocorrect', 'on');
  root.tabIndex = 0;
}

function watchPage() {
  document.addEventListener('selectionchange', () => {
    rememberRange();
    disarmIfCaretMoved();
    reportFormats();
  });
  root.addEventListener('blur', () => {
    disarm();
    sendText();
  });
  // The keyboard opening shrinks the page.
  window.addEventListener('resize', () => document.activeElement === root && revealCaret());
  for (const type of ['click', 'auxclick']) {
    root.addEventListener(type, (event) => closest(event.target, 'a') && event.preventDefault());
  }
}

// The page starts empty and hidden, often long before it is needed, and is given one post.
function open(html) {
  loadPage(html);
  unfoldGradually();
  startHistory(takeSnapshot());
  showPlaceholder();
  watchTyping();
  watchClipboard(setup.pasteLimit);
  watchCards();
  watchPage();
  root.style.visibility = '';
  paintPreviews();
  // After the text has been painted, since the app has more to draw once it knows.
  requestAnimationFrame(() => setTimeout(() => tell('ready')));
}

const questions = { html: pageHtml, link: describeLink, passage: takePassage, replacePassage };

const commands = {
  ask: ({ id, question, data }) => tell('answer', { id, answer: questions[question](data) }),
  configure,
  open,
  focusBody: () => {
    focusBody();
    revealCaret();
  },
  format: (format) => edit(() => toggleFormat(format)),
  insert: (html) => edit(() => insertHtml(html)),
  setLink: (link) => edit(() => setLink(link)),
  removeLink: () => edit(removeLink),
  replaceCard,
  removeCard,
  fillCard: (card) => afterComposition(() => fillCard(card)),
  removePaywall,
  showPreview,
  undo,
  redo,
};

root.style.visibility = 'hidden';
configure(setup.settings);
describeEditable(setup.placeholder);
document.fonts.forEach((face) => face.load());
obey(commands);
tell('started');
