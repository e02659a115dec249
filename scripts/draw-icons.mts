/** Draws the app's icons and splash image from `assets/mark.svg`, and the drawings' dark versions. */
import { readdir, readFile, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

const BRAND = '#6c3bff';

const IN_THE_DARK: Record<string, string> = {
  '#6c3bff': '#8f6bff',
  '#4621c0': '#c9b8ff',
  '#f3eeff': '#261e47',
  '#e4d6ff': '#3b2d78',
  '#ffffff': '#1b1b27',
  '#f59e0b': '#fbbf24',
};

/** `mark` is the mark's share of the width. Android masks all but the middle of an adaptive icon. */
const ICONS = [
  { name: 'icon', size: 1024, mark: 0.6, opaque: true },
  { name: 'adaptive-icon', size: 1024, mark: 0.44, opaque: false },
  { name: 'notification-icon', size: 96, mark: 0.9, opaque: false },
  { name: 'splash', size: 1024, mark: 0.6, opaque: false },
];

for (const { name, size, mark, opaque } of ICONS) {
  const input = await sharp('assets/mark.svg', { density: 1200 })
    .resize(Math.round(size * mark))
    .toBuffer();
  const background = opaque ? BRAND : { r: 255, g: 255, b: 255, alpha: 0 };
  const icon = sharp({ create: { width: size, height: size, channels: 4, background } }).composite([
    { input },
  ]);
  // The App Store refuses an icon that has an alpha channel.
  await (opaque ? icon.removeAlpha() : icon).toFile(`assets/icons/${name}.png`);
}

for (const name of await readdir('assets/drawings')) {
  if (!name.endsWith('.svg')) continue;
  const light = await readFile(`assets/drawings/${name}`, 'utf8');
  const dark = light.replace(/#[0-9a-f]{6}/g, (color) => IN_THE_DARK[color] ?? color);
  await writeFile(`assets/drawings/dark/${name}`, dark);
}
