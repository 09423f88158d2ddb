import { fieldError } from '../../utils/errors';
import { allFields } from '../allFields';
import { visibleText } from '../siteAddress';

export const NAMES = { adminKey: 'Admin API key', staffToken: 'staff token' };
const CREDENTIAL = /\b[0-9a-f]{24}:[0-9a-f]{64}\b/g;
const CONTENT_KEY = /\b[0-9a-f]{26}\b/;

/** The `id:secret` in what was pasted, which may have a label or quotes around it, or line breaks inside. */
export function parseCredential(field, typed) {
  const text = visibleText(field, typed).toLowerCase();
  if (!text) return null;
  const found = [...new Set(text.match(CREDENTIAL) ?? text.replace(/\s/g, '').match(CREDENTIAL))];
  if (found.length === 1) return found[0];
  if (found.length) throw fieldError(field, `That is more than one ${NAMES[field]}. Paste just one.`);
  if (CONTENT_KEY.test(text) && !/[0-9a-f]{24}:/.test(text)) {
    throw fieldError(field, 'That is the Content API key, which can only read. Copy the Admin API key just below it.');
  }
  throw fieldError(field, `That is not a whole ${NAMES[field]}: it has 24 characters, a colon, then 64 more.`);
}

export async function parseCredentials(form) {
  const [adminKey, staffToken] = await allFields(
    Object.keys(NAMES).map((field) => () => parseCredential(field, form[field])),
  );
  if (adminKey || staffToken) return { adminKey, staffToken };
  throw fieldError('adminKey', 'Enter the Admin API key from Settings › Integrations in Ghost, or a staff token.');
}
