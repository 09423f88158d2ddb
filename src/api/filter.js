/** Text as a string in a Ghost filter. Its grammar has no way to write a backslash, so those are left out. */
export const quoted = (text) => `'${text.replace(/\\/g, '').replace(/['"]/g, '\\$&')}'`;

export const oneOf = (values) => `[${values.map(quoted)}]`;

/** Ghost compares dates in filters as UTC text; the ISO form would miss a whole day. */
export const filterDate = (time) => quoted(new Date(time).toISOString().slice(0, 19).replace('T', ' '));
