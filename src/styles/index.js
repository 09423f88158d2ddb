export { accents, colorsFor, DEFAULT_ACCENT, palettes } from './colors';
export { shadows, spacing } from './spacing';
export { fonts, fontSizes, ICON_FONT, lineHeights, writing } from './typography';
export { classColors, colorsByClassName, cssVariables } from './variables';
