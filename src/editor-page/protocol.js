// What the app and the page agree on. Messages both ways are `{ type: CHANNEL, name, data }`; pell ignores the type.
export const CHANNEL = 'body';

// The id of the JSON element that carries the page's first settings.
export const SETUP_ID = 'setup';
