import { accents, colorsFor, palettes } from '../../src/styles';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const STATES = ['primary', 'success', 'danger', 'warning', 'info'];
const TEXT_ON_GROUND = [
  ...['ink', 'muted', 'gold', ...STATES].flatMap((text) =>
    ['page', 'surface', 'sunken'].map((ground) => [text, ground]),
  ),
  ...STATES.map((state) => [state, `${state}Tint`]),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onBar', 'bar'],
  ['barMuted', 'bar'],
];
const MARK_ON_GROUND = [
  ['outline', 'surface'],
  ['outline', 'page'],
  ['accent', 'bar'],
];

test.each(Object.keys(palettes))('the %s palette meets WCAG AA with every accent', (scheme) => {
  for (const accent of Object.keys(accents)) {
    const colors = colorsFor(scheme, accent);
    const below = (pairs, least) => pairs.filter(([front, back]) => contrast(colors[front], colors[back]) < least);
    expect({ accent, faint: [...below(TEXT_ON_GROUND, 4.5), ...below(MARK_ON_GROUND, 3)] }).toEqual({
      accent,
      faint: [],
    });
  }
});

test('an accent that is no longer offered falls back to amber', () => {
  expect(colorsFor('light', 'teal').accent).toBe(accents.amber.color);
});
