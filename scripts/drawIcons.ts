/** Redraws the pictures in app/assets from the mark and the palette: `npx tsx scripts/drawIcons.ts`. */
import { writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';
import { mark } from '../app/src/theme/mark';
import { palettes } from '../app/src/theme/palette';

interface Picture {
  pixels: number;
  /** How much of the picture's width the mark's box takes. */
  share: number;
  colors: { brand: string; good: string };
  /** The ground's corner radius, as a share of the width. Without it the picture is transparent. */
  corner?: number;
}

const { dark, light } = palettes;
const silhouette = { brand: '#ffffff', good: '#ffffff' };
/** Android may crop an adaptive icon to a circle 66 of its 108 units wide. */
const ADAPTIVE_SHARE = 0.46;

const pictures: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.72, colors: dark, corner: 0 },
  'adaptive-icon': { pixels: 1024, share: ADAPTIVE_SHARE, colors: dark },
  'monochrome-icon': { pixels: 1024, share: ADAPTIVE_SHARE, colors: silhouette },
  'notification-icon': { pixels: 96, share: 0.96, colors: silhouette },
  'splash-dark': { pixels: 1024, share: 0.7, colors: dark },
  'splash-light': { pixels: 1024, share: 0.7, colors: light },
  favicon: { pixels: 96, share: 0.84, colors: dark, corner: 0.22 },
};

function draw({ pixels, share, colors, corner }: Picture) {
  const margin = (pixels * (1 - share)) / 2;
  const ground =
    corner === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${corner * pixels}" fill="url(#ground)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}">
    <linearGradient id="ground" x2="0" y2="1">
      <stop stop-color="${dark.well}"/><stop offset="1" stop-color="${dark.canvas}"/>
    </linearGradient>
    ${ground}
    <g transform="translate(${margin} ${margin}) scale(${(pixels * share) / mark.box})">
      <path d="${mark.fruit}" fill="none" stroke="${colors.brand}" stroke-width="${mark.strokeWidth}" stroke-linecap="round"/>
      <path d="${mark.leaf}" fill="${colors.good}"/>
    </g>
  </svg>`;
}

for (const [name, picture] of Object.entries(pictures)) {
  const png = new Resvg(draw(picture), { font: { loadSystemFonts: false } }).render().asPng();
  await writeFile(new URL(`../app/assets/${name}.png`, import.meta.url), png);
}
