import { nameKey, oneLine } from '../../utils/text';
import { plainDigits, readPrice } from './prices';

/*
 * A form field is `{ name, label, type, hint, required, max, options, locked, check(value) }`. Its type is text
 * (the default), lines, verbatim, email, price, count, switch, choice or choices.
 */

export const isEmailAddress = (text) => /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/.test(text);

/** The address alone, also when it was copied as "Ada <ada@example.com>" or as a mailto link. */
export const emailOf = (typed) => (/<([^<>]*)>\s*$/.exec(typed)?.[1] ?? typed).trim().replace(/^mailto:/i, '');

export const countFrom = (typed) => Number(plainDigits(typed).replace(/%$/, ''));

export const textOrNull = (typed) => typed.trim() || null;

export const linesOf = (typed) => typed.split('\n').map(oneLine).filter(Boolean);

export const sameName = (a, b) => nameKey(oneLine(a ?? '')) === nameKey(oneLine(b ?? ''));

export const namesText = (named = []) => named.map(({ name }) => name).join(', ');

/** Names typed with commas between. One of `known` that has a comma of its own stays whole. */
export function namesFrom(typed, known = []) {
  if (typed === namesText(known)) return known.map(({ name }) => ({ name }));
  const whole = known.map(({ name }) => name).filter((name) => name.includes(',') && typed.includes(name));
  const rest = whole.reduce((text, name) => text.replace(name, ''), typed);
  const names = [...whole, ...linesOf(rest.replace(/[,，、]/g, '\n'))];
  return [...new Map(names.map((name) => [nameKey(name), { name }])).values()];
}

export const optionsOf = (items) => items.map(({ id, name }) => ({ value: id, label: name }));

export const choicesOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const TYPE_CHECKS = {
  email: (text) => (isEmailAddress(emailOf(text)) ? undefined : 'Type an address such as ada@example.com.'),
  price: (text) => readPrice(text).problem,
  count(text, { range: [least, most] }) {
    const count = countFrom(text);
    const isInRange = Number.isInteger(count) && count >= least && count <= most;
    return isInRange ? undefined : `Type a whole number from ${least} to ${most}.`;
  },
  choice: (value, { options }) => (options.some((option) => option.value === value) ? undefined : 'Choose one.'),
};

export function problemWith(field, value) {
  if (typeof value !== 'string') return undefined;
  const { length } = [...value.trim()];
  if (!length && field.type !== 'choice') return field.required ? `${field.label} is required.` : undefined;
  if (length > field.max) return `This has ${length} characters; the limit is ${field.max}.`;
  return TYPE_CHECKS[field.type]?.(value, field) ?? field.check?.(value);
}
