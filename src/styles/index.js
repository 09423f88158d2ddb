export { accents, colorsFor, DEFAULT_ACCENT, palettes } from './colors';
export { shadows, spacing } from './spacing';
export { BAR_TEXT_LIMIT, fonts, fontSizes, ICON_FONT, lineHeights } from './typography';
export { classColors, colorsByClassName, cssVariables } from './variables';
