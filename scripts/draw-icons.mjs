// Redraws the PNGs in assets/ from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { launchChromium } from './lib/chromium.cjs';
import { inProject, readJson } from './lib/project.mjs';

const mark = readFileSync(inProject('assets/mark.svg'), 'utf8');
const navy = readJson(inProject('app.json')).expo.android.adaptiveIcon.backgroundColor;

const PICTURES = [
  { name: 'icon', size: 1024, scale: 1, background: navy },
  // Android may crop an adaptive icon to a circle 61% of its width.
  { name: 'adaptive-icon', size: 1024, scale: 0.72 },
  { name: 'splash', size: 1024, scale: 1 },
  { name: 'favicon', size: 96, scale: 1.2, background: navy, radius: '22%' },
];

const browser = await launchChromium();
for (const { name, size, scale, background = 'none', radius = 0 } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body { margin: 0 } svg { display: block; scale: ${scale} }</style>
    <div style="overflow: hidden; background: ${background}; border-radius: ${radius}">${mark}</div>`);
  await page.screenshot({ path: inProject(`assets/${name}.png`), omitBackground: true });
}
await browser.close();
