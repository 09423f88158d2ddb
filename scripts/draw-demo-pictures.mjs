// Draws the sample blog's pictures as SVG and saves them as JPEGs in assets/demo/.
import { launchChromium } from './lib/chromium.cjs';
import { inProject } from './lib/project.mjs';

const [WIDTH, HEIGHT] = [960, 640];

const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Evenly scattered from 0 to 1, and the same on every run. */
const scatter = (index, salt = 0) => Math.abs(Math.sin(index * 12.9898 + salt * 78.233) * 43758.5453) % 1;

const shape = (d, fill, opacity = 1) => `<path d="${d}" fill="${fill}" opacity="${opacity}"/>`;
const disc = (x, y, r, fill, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}" opacity="${opacity}"/>`;
const box = (x, y, width, height, fill, radius = 0, opacity = 1) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`;
const line = (d, color, width, extra = '') =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" ${extra}/>`;
const placed = (transform, ...parts) => `<g transform="${transform}">${parts.join('')}</g>`;

function band(top, bottom, ...colors) {
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
  const gradient = `<linearGradient id="from${top}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
  return gradient + box(0, top, WIDTH, bottom - top, `url(#from${top})`);
}

const ripples = (top, color, opacity) =>
  times(34, (i) => {
    const depth = scatter(i, 1);
    return box(scatter(i) * WIDTH - 40, top + 12 + depth * (HEIGHT - top), 30 + depth * 110, 3, color, 2, opacity);
  });

const glitter = (x, top, color) =>
  times(11, (i) => {
    const width = 150 - i * 7 + scatter(i, 2) * 60;
    return box(x - width / 2 + scatter(i, 3) * 30 - 15, top + 8 + i * 20, width, 6, color, 3, 0.8 - i * 0.06);
  });

const sun = (x, y, r, color) =>
  disc(x, y, r * 2, color, 0.12) + disc(x, y, r * 1.45, color, 0.2) + disc(x, y, r, color);

const gulls = (x, y, color) =>
  times(4, (i) => line(`M${x + i * 48} ${y + scatter(i, 4) * 70}q10-11 19 0q9-11 19 0`, color, 3));

const cloud = (x, y, width, color) => box(x, y, width, 30, color, 15) + box(x + 40, y - 22, width * 0.5, 44, color, 22);

const swell = (y, shift, fill) => shape(`M${-shift} ${y}${times(8, () => 'q50 6 80-26q30 32 80 26')}V640H-160Z`, fill);

const hut = (x, color) =>
  placed(
    `translate(${x} 250)`,
    shape('M0 60 66 0l66 60v150H0Z', color),
    times(5, (i) => box(21 + i * 22, 62, 2, 148, '#000', 0, 0.09)),
    line('M-6 64 66-2l72 66', '#fffaf0', 10),
    box(42, 104, 48, 106, '#fffaf0', 3),
    box(49, 111, 34, 99, '#27455a', 2),
    disc(66, 56, 11, '#fffaf0'),
  );

const PICTURES = {
  ferry: [
    band(0, 380, '#5d8fb3', '#f3b9a0', '#ffdc9c'),
    sun(620, 320, 78, '#fff3cf'),
    shape('M0 380v-46q120-34 250-6t220 52ZM700 380q120-36 260-30v30Z', '#6c7f9c'),
    shape('M120 326v-50l13-44 13 44v20h44v30Z', '#6c7f9c'),
    band(380, 640, '#f2c49c', '#5f93ad', '#215878'),
    glitter(620, 380, '#fff3cf'),
    ripples(380, '#fff', 0.2),
    gulls(660, 110, '#41597a'),
    placed(
      'translate(290 370)',
      shape('M20 122h290l-30 44H50Z', '#123a52', 0.35),
      line('M180 0v-52', '#173b52', 4),
      shape('M180-52l-42 12 42 12Z', '#ffb800'),
      box(140, 0, 100, 80, '#fffaf0', 6),
      box(130, -6, 120, 12, '#c8452f', 5),
      times(2, (i) => box(153 + i * 40, 18, 32, 28, '#215878', 4)),
      disc(92, 36, 11, '#173b52') + box(78, 48, 28, 36, '#ffb800', 10),
      shape('M0 74q190 10 340-22-10 46-44 72H18Z', '#fffaf0'),
      shape('M12 106h302l-18 18H18Z', '#c8452f'),
      line('M0 74q190 10 340-22', '#173b52', 8),
      line('M-130 126H10M-70 140H60', '#fff', 4, 'opacity=".6"'),
    ),
  ],
  fog: [
    band(0, 640, '#aebfc4', '#e6ebe6', '#d3dedb', '#7f9ca3'),
    sun(660, 170, 52, '#fffdf2'),
    ripples(400, '#fff', 0.22),
    times(6, (i) => {
      const size = 0.68 ** i;
      const post = box(-13, -330, 26, 330, '#263d46', 4) + shape('M-46-320 0-400l46 80Z', '#2f6b5c');
      const at = `translate(${800 - 460 * size} ${350 + 190 * size}) scale(${size})`;
      return `<g opacity="${size}">${placed(at, post, box(-13, 4, 26, 120, '#263d46', 4, 0.2))}</g>`;
    }),
    times(5, (i) => box(scatter(i, 5) * 700 - 150, 250 + i * 44, 560, 30, '#f1f4f0', 15, 0.3)),
  ],
  heron: [
    band(0, 400, '#bfdcd4', '#f7efcf'),
    sun(500, 250, 130, '#fbd98a'),
    shape('M0 400v-30q200-30 420 0t540-14v44Z', '#8fb3a0'),
    band(400, 640, '#b7d6c8', '#4f8c8c'),
    ripples(400, '#fff', 0.3),
    line('M470 400l-6 70 4 76M496 396l16 70-8 80', '#4a4636', 7),
    line('M420 550h130M446 568h84', '#fff', 4, 'opacity=".6"'),
    line('M528 320c50-50-36-74-18-130q8-24 32-20', '#f7f7f2', 27),
    shape('M350 430c40-90 110-150 180-130 36 50-10 112-90 114Z', '#64798c'),
    shape('M350 430c50-60 100-96 156-96-10 56-70 80-156 96Z', '#43566a'),
    shape('M550 158l92 22-92 4Z', '#e9a11b'),
    line('M544 158q-40-12-76 18', '#22303c', 6) + disc(541, 169, 3.5, '#22303c'),
    times(30, (i) => {
      const x = (i % 2 ? 730 : 0) + scatter(i, 6) * 230;
      const [lean, height] = [scatter(i, 7) * 60 - 30, 200 + scatter(i, 8) * 210];
      const head = line(`M${x + lean} ${640 - height}l${lean / 8} -34`, '#7a5530', 11);
      return line(`M${x} 640q0 ${-height / 2} ${lean} ${-height}`, i % 3 ? '#2f5d50' : '#54805c', 5) + head;
    }),
  ],
  buoy: [
    band(0, 640, '#4b6b80', '#d9e4dc', '#d9e4dc'),
    cloud(70, 130, 260, '#e9efea') + cloud(660, 200, 230, '#f4f6f0'),
    gulls(680, 70, '#fff'),
    swell(380, 20, '#6fa79f') + swell(440, 100, '#478d89'),
    placed(
      'translate(460 500) rotate(11)',
      line('M-62-80-26-290h52L62-80M-50-150H50L-38-220h76', '#b5321f', 11),
      box(-36, -356, 72, 66, '#d9432c', 6) + disc(0, -370, 13, '#ffd75e'),
      box(-104, -100, 208, 130, '#d9432c', 16) + box(56, -100, 48, 130, '#000', 16, 0.13),
      line('M8-28v-56l-34 40h48', '#fff', 9),
    ),
    swell(524, 50, '#2b7074') + swell(596, 130, '#19525e'),
  ],
  night: [
    band(0, 410, '#0a1730', '#27496d'),
    times(70, (i) => disc(scatter(i) * WIDTH, scatter(i, 9) * 340, 1 + scatter(i, 2), '#fff', 0.7)),
    sun(370, 180, 58, '#f8f1d4'),
    band(410, 640, '#1d3c5c', '#081426'),
    glitter(370, 410, '#f8f1d4'),
    ripples(410, '#7fa8cc', 0.2),
    shape('M620 196 960 110v150Z', '#ffd75e', 0.25),
    shape('M480 424q70-50 170-46t310 16v30Z', '#07111f'),
    shape('M590 390l12-176h36l12 176Z', '#e8e6dc'),
    shape('M595 320l3-46h44l3 46Z', '#b5432f'),
    sun(620, 197, 17, '#ffd75e'),
    shape('M596 182l24-24 24 24ZM594 210h52v9h-52Z', '#07111f'),
    times(4, (i) => box(730 + i * 44, 396 + (i % 2) * 6, 9, 9, '#ffd75e')),
  ],
  mud: [
    band(0, 300, '#574a86', '#e2808a', '#ffc98a'),
    sun(500, 270, 56, '#fff0c4'),
    cloud(90, 130, 250, '#eea09a') + cloud(680, 170, 200, '#f7b79b'),
    shape('M0 300v-20q160-22 330 4l90 16h200q180-34 340-18v18Z', '#53406b'),
    band(300, 640, '#96657c', '#33294a'),
    ripples(300, '#f7b79b', 0.3),
    shape('M480 300c-110 40 130 50 10 100S170 500 300 640h330C380 540 520 490 610 430s-170-90-90-130Z', '#ffcf9c'),
    times(5, (i) =>
      placed(
        `translate(${640 + i * 58} ${490 + scatter(i, 3) * 100})`,
        shape('M-24-4q22-16 40-8 0 22-22 18Z', '#1d1730') + disc(16, -17, 7, '#1d1730'),
        line('M20-17l18 7M-2 4v20M5 4l3 20', '#1d1730', 2.5),
      ),
    ),
  ],
  huts: [
    band(0, 400, '#6fb1dc', '#e2f1f2'),
    cloud(90, 120, 240, '#fff') + cloud(640, 90, 200, '#fff'),
    gulls(400, 80, '#27455a'),
    band(400, 640, '#2f7f9f', '#8fcbd0'),
    shape('M0 450q480-30 960 0v190H0Z', '#e5cfa4'),
    times(150, (i) => disc(scatter(i) * WIDTH, 470 + scatter(i, 1) * 170, 2 + scatter(i, 2) * 5, '#a88f68', 0.5)),
    ...['#d9573f', '#3f8f83', '#ffc233', '#3672a8', '#e99aa4'].map((color, i) => hut(78 + i * 168, color)),
  ],
  chart: [
    box(0, 0, WIDTH, HEIGHT, '#b9dbe4'),
    line('M470-40c-90 220 110 420 0 720', '#eef7f6', 230),
    ...['M0 0h250c-70 200 80 380 0 640H0Z', 'M960 0H700c-60 220 110 400 20 640h240Z'].map(
      (bank) => line(bank, '#b5c99a', 80) + shape(bank, '#f3e0a8') + line(bank, '#6d6a4a', 2),
    ),
    times(6, (i) => line(`M${i * 160 + 80} 0v640M0 ${i * 160}h960`, '#215878', 1, 'opacity=".25"')),
    times(3, (i) => line(`M${420 + i * 56} ${70 + i * 14}v70m-10-14 10 14 10-14`, '#5b93ad', 4)),
    line('M290 430Q480 190 690 380', '#c8452f', 8, 'stroke-dasharray="2 18"'),
    box(230, 424, 60, 14, '#27455a') + box(690, 374, 70, 14, '#27455a'),
    disc(290, 431, 14, '#c8452f') + disc(690, 381, 14, '#c8452f'),
    line('M800 130v60m-20-40h40', '#27455a', 7),
    shape('M540 520l16-44 16 44Z', '#c8452f'),
    placed(
      'translate(116 150)',
      disc(0, 0, 60, '#fffaf0', 0.7),
      shape('M0-78 13-13 78 0 13 13 0 78-13 13-78 0-13-13Z', '#27455a') + shape('M0-78 13-13H-13Z', '#c8452f'),
    ),
  ],
};

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: WIDTH, height: HEIGHT } });
for (const [name, parts] of Object.entries(PICTURES)) {
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}" style="display: block">${parts.join('')}</svg>`;
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
  await page.screenshot({ path: inProject(`assets/demo/${name}.jpg`), quality: 80 });
}
await browser.close();
