// Cuts the app's fonts down to what it draws, into assets/fonts: Ionicons to the icons that src names, and
// Montserrat to its ordinary letterforms, for every character that it has.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { findIcons, GLYPHS } from './lib/iconNames.cjs';
import { inProject, writeGenerated } from './lib/project.mjs';

const IONICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
const WEIGHTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'];
// The features that text gets without asking. Small capitals, alternates and the like are half of the font.
const FEATURES = ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'rlig', 'rvrn'];
const LICENCE_NAME_IDS = [13, 14];

function usedIcons() {
  const files = readdirSync(inProject('src'), { recursive: true }).filter(
    (file) => file.endsWith('.js') && !file.startsWith('editor-page'),
  );
  const names = files.flatMap((file) => {
    const { used, unknown } = findIcons(readFileSync(inProject('src', file), 'utf8'));
    if (unknown.length === 0) return used;
    console.error(`${path.join('src', file)} names an icon that Ionicons lacks: ${unknown.join(', ')}`);
    return process.exit(1);
  });
  return [...new Set(names)].sort();
}

async function buildIcons() {
  const glyphs = Object.fromEntries(usedIcons().map((name) => [name, String.fromCodePoint(GLYPHS[name])]));
  const font = await subsetFont(readFileSync(inProject(IONICONS)), Object.values(glyphs).join(''));
  writeGenerated('assets/fonts/Icons.ttf', font);
  writeGenerated('assets/fonts/glyphs.json', JSON.stringify(glyphs));
}

async function buildMontserrat(weight) {
  const whole = readFileSync(
    inProject(`node_modules/@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`),
  );
  const options = { keepAllGlyphs: true, keepFeatures: FEATURES, noHinting: true, preserveNameIds: LICENCE_NAME_IDS };
  writeGenerated(`assets/fonts/Montserrat_${weight}.ttf`, await subsetFont(whole, null, options));
}

await Promise.all([buildIcons(), ...WEIGHTS.map(buildMontserrat)]);
