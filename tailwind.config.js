const { classColors, colorsFor, fonts, fontSizes, lineHeights } = require('./src/styles');

const colors = classColors(colorsFor('light'));
const withFallback = (font) => [font, 'system-ui', 'sans-serif'];

module.exports = {
  content: ['./App.js', './src/{components,navigation,screens}/**/*.js'],
  // AppText builds its colour class from the `tone` prop.
  safelist: Object.keys(colors).map((name) => `text-${name}`),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    fontSize: Object.fromEntries(
      Object.entries(fontSizes).map(([name, size]) => [name, [`${size}px`, `${lineHeights[name]}px`]]),
    ),
    extend: {
      // A family called `bold` would also set the weight, and Android would then look for a file that is not there.
      fontFamily: {
        body: withFallback(fonts.regular),
        'body-medium': withFallback(fonts.medium),
        'body-semibold': withFallback(fonts.semibold),
        'body-bold': withFallback(fonts.bold),
      },
    },
  },
};
