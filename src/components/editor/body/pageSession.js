import mitt from 'mitt';
import { openDocument } from '../../../content';
import { CHANNEL } from '../../../editor-page/protocol';

const ANSWER_TIMEOUT_MS = 3000;

// One opened post: its document, the latest text that the page reported, and the messages to and from the page.
// It outlives the page, which the system may kill at any time.
export function createPageSession(lexical, siteUrl) {
  const doc = openDocument(lexical, { siteUrl });
  const events = mitt();
  const questions = new Map();
  let latest = { html: doc.html, lexical };
  let editor = null;
  let ready = false;
  let queued = [];
  let lastQuestion = 0;

  function send(name, data) {
    if (ready) editor?.sendAction(CHANNEL, name, data);
    else queued.push([name, data]);
  }

  function noteText(html) {
    if (html !== null && html !== latest.html) latest = { html, lexical: null };
  }

  function settle(id, answer) {
    const question = questions.get(id);
    questions.delete(id);
    clearTimeout(question?.timer);
    question?.resolve(answer);
  }

  // Resolves to null when there is no page to answer.
  function ask(question, data) {
    if (!ready || !editor) return Promise.resolve(null);
    const id = ++lastQuestion;
    return new Promise((resolve) => {
      questions.set(id, { resolve, timer: setTimeout(() => settle(id, null), ANSWER_TIMEOUT_MS) });
      send('ask', { id, question, data });
    });
  }

  const abandonQuestions = () => [...questions.keys()].forEach((id) => settle(id, null));

  function latestLexical() {
    latest.lexical ??= doc.toLexical(latest.html);
    return latest.lexical;
  }

  events.on('ready', () => {
    ready = true;
    queued.forEach(([name, data]) => send(name, data));
    queued = [];
  });
  events.on('text', noteText);
  events.on('answer', ({ id, answer }) => {
    // An answer that came too late for a save may hold text which that save lacks.
    if (!questions.has(id)) events.emit('edited');
    settle(id, answer);
  });

  return {
    doc,
    events,
    send,
    ask,
    latestLexical,
    latestHtml: () => latest.html,
    async getLexical() {
      noteText(await ask('html'));
      return latestLexical();
    },
    // Android shows its keyboard only for a WebView that has the native focus.
    sendWithKeyboard(name, data) {
      editor?.showAndroidKeyboard();
      send(name, data);
    },
    blur: () => editor?.blurContentEditor(),
    attach(instance) {
      editor = instance;
      if (!instance) abandonQuestions();
    },
    receive({ type, name, data }) {
      if (type === CHANNEL) events.emit(name, data);
    },
    pageLost() {
      ready = false;
      abandonQuestions();
    },
  };
}
