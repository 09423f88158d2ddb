const NAVY = '#215878';
const DEEP_NAVY = '#143A50';
const WHITE = '#FFFFFF';

// `line` separates; `outline` marks the edge of a control and keeps a contrast of 3.
const light = {
  page: '#F9F9F9',
  surface: WHITE,
  sunken: '#EEF0F2',
  line: '#E0E0E0',
  outline: '#848C92',
  ink: '#1A1A1A',
  muted: '#555555',
  primary: NAVY,
  onPrimary: WHITE,
  primaryTint: '#E3EEF5',
  onAccent: '#1A1A1A',
  bar: NAVY,
  onBar: WHITE,
  barMuted: '#BBD9EB',
  scrim: '#05090C',
  gold: '#7A6110',
  success: '#176B3A',
  successTint: '#E2F4E9',
  danger: '#B3261E',
  dangerTint: '#FCE9E7',
  warning: '#8A4B00',
  warningTint: '#FFF0D9',
  info: '#1B5E96',
  infoTint: '#E4F0FB',
};

// Also the Stats dashboard, which is dark whatever the system's setting.
const dark = {
  ...light,
  page: '#0B1116',
  surface: '#131B23',
  sunken: '#1E2A35',
  line: '#1E2A35',
  outline: '#5C6F7E',
  ink: '#F1F5F8',
  muted: '#8B9DAA',
  primary: '#8CC4E6',
  onPrimary: '#0B1116',
  primaryTint: '#172F3F',
  bar: '#122C3C',
  barMuted: '#9DBFD4',
  gold: '#D4AF37',
  success: '#6FD69A',
  successTint: '#12301F',
  danger: '#FF9A90',
  dangerTint: '#3A1A19',
  warning: '#FFC069',
  warningTint: '#38280F',
  info: '#8EC5F7',
  infoTint: '#132C43',
};

// The full-navy Setup screen.
const navy = {
  ...dark,
  page: NAVY,
  surface: '#19465F',
  sunken: DEEP_NAVY,
  line: '#3C7090',
  outline: '#8FB6CD',
  ink: WHITE,
  muted: '#C6DFEE',
  primary: WHITE,
  onPrimary: NAVY,
  gold: '#F2D675',
  success: '#9BE8BA',
  danger: '#FFCBC5',
  warning: '#FFD699',
  info: '#BFDFFC',
  primaryTint: DEEP_NAVY,
  successTint: DEEP_NAVY,
  dangerTint: DEEP_NAVY,
  warningTint: DEEP_NAVY,
  infoTint: DEEP_NAVY,
};

export const palettes = { light, dark, navy };

// Accents are fills and rules. Each is light enough to carry `onAccent` text and to stand out on the navy bar.
export const accents = {
  amber: { label: 'Amber', color: '#FFB800' },
  coral: { label: 'Coral', color: '#FFB09C' },
  rose: { label: 'Rose', color: '#FFADD2' },
  lilac: { label: 'Lilac', color: '#D0BDFF' },
  sky: { label: 'Sky', color: '#70D6FF' },
  mint: { label: 'Mint', color: '#62E0B0' },
};

export const DEFAULT_ACCENT = 'amber';

export function colorsFor(scheme, accent) {
  return { ...palettes[scheme], accent: (accents[accent] ?? accents[DEFAULT_ACCENT]).color };
}
