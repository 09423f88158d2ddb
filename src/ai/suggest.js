import { UserError } from '../utils/errors';
import { oneLine } from '../utils/text';
import { aiError } from './errors';
import { ALT_TEXT_INSTRUCTIONS, ALT_TEXT_PROMPT, editInstructions } from './tasks';

const MAX_PASSAGE_LENGTH = 6000;

const QUOTED = /^["“]([^"“”]*)["”]$/;

async function answerTo(model, request) {
  const answer = (await model.generate(request)).trim();
  const unquoted = /^["“]/.test(request.text) ? answer : answer.replace(QUOTED, '$1').trim();
  if (!unquoted) throw aiError('empty', model.name);
  return unquoted;
}

/**
 * Plain text from a model: alt text for `{ image }`, or new wording for `{ text, edit, phrasesToKeep }`.
 * A model is `{ name, generate({ instructions, text, image }) }`.
 */
export async function suggest(model, { image, text, edit, phrasesToKeep = [] }) {
  if (image) {
    return oneLine(await answerTo(model, { instructions: ALT_TEXT_INSTRUCTIONS, text: ALT_TEXT_PROMPT, image }));
  }
  if (text.length > MAX_PASSAGE_LENGTH) {
    throw new UserError(`AI edits take up to ${MAX_PASSAGE_LENGTH} characters at a time. Select less text.`);
  }
  return answerTo(model, { instructions: editInstructions(edit, phrasesToKeep), text });
}
