/** A failure whose message is written for the writer. `fields` maps a form field to its own message. */
export class UserError extends Error {
  constructor(message, { code, fields } = {}) {
    super(message);
    this.name = 'UserError';
    this.code = code;
    this.fields = fields;
  }
}

export const fieldError = (field, message) => new UserError(message, { fields: { [field]: message } });
