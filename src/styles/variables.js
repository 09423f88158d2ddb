const className = (token) => token.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

const channels = (hex) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');

const mapColors = (colors, toEntry) =>
  Object.fromEntries(Object.entries(colors).map(([token, hex]) => toEntry(className(token), hex)));

// Colour classes point at variables, so that a theme changes in one place and no screen needs `dark:`.
export const classColors = (colors) => mapColors(colors, (name) => [name, `rgb(var(--${name}) / <alpha-value>)`]);

export const cssVariables = (colors) => mapColors(colors, (name, hex) => [`--${name}`, channels(hex)]);

export const colorsByClassName = (colors) => mapColors(colors, (name, hex) => [name, hex]);
