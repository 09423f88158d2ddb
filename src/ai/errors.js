import { UserError } from '../utils/errors';

const MESSAGES = {
  unsupported: () => 'Not supported on this phone',
  'no-key': (name) => `There is no ${name} key on this phone. Add one in Settings.`,
  'bad-key': (name) => `${name} refused your key. Check it in Settings.`,
  quota: (name) => `Your ${name} key has reached its limit. Wait a while, or check its plan and billing.`,
  'unknown-model': (name) => `${name} has no model with the id in Settings. Change it there.`,
  blocked: (name) => `${name} declined this request under its safety rules.`,
  'cut-short': (name) => `${name} stopped before the end of its answer. Try again, or select less text.`,
  empty: (name) => `${name} gave no answer. Try again.`,
  busy: (name) => `${name} is busy or down. Try again in a moment.`,
  offline: (name) => `${name} could not be reached. Check your connection and try again.`,
  timeout: (name) => `${name} took too long to answer. Try again.`,
  failed: (name) => `${name} could not do this.`,
};

/** A failure worded for the writer. It never wraps the HTTP error, whose request holds the key. */
export function aiError(reason, modelName, detail) {
  const message = [MESSAGES[reason](modelName), detail].filter(Boolean).join(' ');
  return new UserError(message, { code: `ai-${reason}` });
}
