// Bundles the editor page's script, stylesheet and typeface into src/editor-page/bundle.js, as strings.
import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';
import subsetFont from 'subset-font';
import { inProject, writeGenerated } from './lib/project.mjs';

const FACES = [
  { name: '400Regular', weight: 400, style: 'normal' },
  { name: '400Regular_Italic', weight: 400, style: 'italic' },
  { name: '700Bold', weight: 700, style: 'normal' },
];

// The page carries its typeface inline, so only Latin letters and punctuation are kept; the system's font sets the rest.
const KEPT_RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x2010, 0x2026],
  [0x20ac, 0x20ac],
];
const keptCharacters = KEPT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
).join('');

async function fontFace({ name, weight, style }) {
  const font = await readFile(inProject(`node_modules/@expo-google-fonts/montserrat/${name}/Montserrat_${name}.ttf`));
  const subset = await subsetFont(font, keptCharacters, { targetFormat: 'woff2', noLayoutClosure: true });
  const source = `url(data:font/woff2;base64,${subset.toString('base64')})`;
  return `@font-face{font-family:Montserrat;font-weight:${weight};font-style:${style};font-display:swap;src:${source}}`;
}

async function bundle(entry) {
  const { outputFiles } = await build({
    entryPoints: [inProject(`src/editor-page/${entry}`)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16', 'chrome100'],
  });
  return outputFiles[0].text;
}

const [script, css, ...fonts] = await Promise.all([bundle('main.js'), bundle('page.css'), ...FACES.map(fontFace)]);
writeGenerated(
  'src/editor-page/bundle.js',
  `// Made by scripts/build-editor-page.mjs.
export const PAGE_SCRIPT = ${JSON.stringify(script)};
export const PAGE_STYLES = ${JSON.stringify(fonts.join('') + css)};
`,
);
