import { UserError } from '../utils/errors';
import { messageFor } from './manage/refusals';

/** The site or the role lacks a feature, so trying again will not help until something is changed in Ghost. */
export const unavailable = (message) => new UserError(message, { code: 'unavailable' });

/** For `.catch`: rethrows a refused role with `whoMay`, and a route that the site lacks as `missing`. */
export const explainLack =
  ({ whoMay, missing }) =>
  (error) => {
    if (error.kind === 'forbidden') throw unavailable(messageFor({ whoMay }, error));
    throw error.kind === 'notFound' && missing ? unavailable(missing) : error;
  };
