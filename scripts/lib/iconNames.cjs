// Finds the icons that a source file names, so that the app ships those and no others.
const GLYPHS = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json');

const QUOTED_WORD = /(?<=['"`])[a-z][a-z0-9-]*(?=['"`])/g;
// Where a word can only be an icon's name: `icon="x"`, `icon: 'x'` and `<Icon name="x"`.
const MEANT_AS_ICON = /(?<=(?:\bicon(?:=|: | = )|<Icon\s+name=)['"])[\w-]+(?=['"])/g;
// So is an outlined name anywhere, unless it is a class for the colour `outline`.
const OUTLINED = /(?<=['"])(?!(?:bg|border|text)-outline)[\w-]+-outline(?=['"])/g;
const BUILDS_OUTLINED_NAMES = /\}-outline`/;

const isIcon = (name) => Object.hasOwn(GLYPHS, name);

// Any quoted word that is an icon's name counts, wherever it stands: a few spare glyphs cost less than a missed one.
function findIcons(source) {
  const named = (source.match(QUOTED_WORD) ?? []).filter(isIcon);
  const built = BUILDS_OUTLINED_NAMES.test(source) ? named.map((name) => `${name}-outline`).filter(isIcon) : [];
  const meant = [MEANT_AS_ICON, OUTLINED].flatMap((pattern) => source.match(pattern) ?? []);
  return { used: [...named, ...built], unknown: [...new Set(meant)].filter((name) => !isIcon(name)) };
}

module.exports = { findIcons, GLYPHS };
