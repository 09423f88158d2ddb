import { SiteError } from '../../api/siteError';
import { UserError } from '../../utils/errors';

/** A site's failure in words for the writer, with who may do the thing when a role or key may not. */
export function messageFor(source, error) {
  const lacksPermission = error.kind === 'forbidden' && error.ghost?.type === 'NoPermissionError';
  return lacksPermission && source.whoMay ? `${error.message} ${source.whoMay}` : error.message;
}

function blamedField(fields, { kind, ghost }) {
  if (kind !== 'refused' || !ghost) return undefined;
  const said = [ghost.type, ghost.code, ghost.message, ghost.context].join(' ');
  return fields.find(
    ({ name, blamedBy }) => ghost.property === name || said.includes(`.${name}]`) || blamedBy?.test(said),
  )?.name;
}

function outcomeOf(error, mayHaveLanded) {
  if (mayHaveLanded) return ' The change may have been made; the app checks before it tries again.';
  return error.kind === 'unreachable' ? ' This needs a connection, so nothing was changed.' : '';
}

/**
 * A failed write as a form shows it: by the field that the site blames, or else as the whole form's (`root`).
 * `unsure` is what was sent if it may have reached the site, and goes back in with the next try.
 */
export function writeFailure(source, fields, error, sent) {
  if (!(error instanceof SiteError)) return error;
  const mayHaveLanded = Boolean(sent) && !error.wasRejected && error.kind !== 'refused';
  const message = messageFor(source, error) + outcomeOf(error, mayHaveLanded);
  const failure = new UserError(message, { fields: { [blamedField(fields, error) ?? 'root']: message } });
  return Object.assign(failure, { unsure: mayHaveLanded ? sent : undefined });
}
