import mitt from 'mitt';
import { openDocument } from '../../../content';
import { CHANNEL } from '../../../editor-page/protocol';

const ANSWER_TIMEOUT_MS = 3000;

// One opened post: its document, the latest text that the page reported, and the messages to and from the page.
// The page and the post may arrive in either order, and the system may kill the page at any time.
export function createPageSession() {
  const events = mitt();
  const questions = new Map();
  let doc = null;
  let latest = null;
  let editor = null;
  let hasPage = false;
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

  function fillPage() {
    if (!hasPage || !doc) return;
    ready = true;
    send('open', latest.html);
    queued.forEach(([name, data]) => send(name, data));
    queued = [];
  }

  events.on('started', () => {
    hasPage = true;
    fillPage();
  });
  events.on('text', noteText);
  events.on('answer', ({ id, answer }) => {
    // An answer that came too late for a save may hold text which that save lacks.
    if (!questions.has(id)) events.emit('edited');
    settle(id, answer);
  });

  return {
    /** Takes the first post that it is given, and no other. */
    open(lexical, siteUrl) {
      if (doc) return;
      doc = openDocument(lexical, { siteUrl });
      latest = { html: doc.html, lexical };
      fillPage();
    },
    get doc() {
      return doc;
    },
    events,
    send,
    ask,
    latestLexical,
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
      hasPage = false;
      ready = false;
      abandonQuestions();
    },
  };
}
