import { describe, expect, test } from 'vitest';
import { palettes, tint } from './palette';

const channels = (hex: string) => hex.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);

function over(top: string, ground: string) {
  const [alpha = 1] = channels(top).slice(3);
  return channels(ground).map((below, index) => channels(top)[index] * alpha + below * (1 - alpha));
}

function luminance(rgb: number[]) {
  const [r, g, b] = rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(text: string, ground: number[]) {
  const ratio = (luminance(channels(text)) + 0.05) / (luminance(ground) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const badgeTones = ['inkSoft', 'inkFaint', 'brand', 'good', 'rest', 'warn', 'bad'] as const;

describe.each(Object.entries(palettes))('the %s palette meets WCAG AA', (_, palette) => {
  test.each(['ink', ...badgeTones] as const)('%s on every ground', (tone) => {
    for (const ground of [palette.canvas, palette.panel, palette.well]) {
      expect(contrast(palette[tone], channels(ground))).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(badgeTones)('%s on its own tint, as in a badge', (tone) => {
    for (const ground of [palette.canvas, palette.panel]) {
      expect(contrast(palette[tone], over(tint(palette[tone]), ground))).toBeGreaterThanOrEqual(
        4.5,
      );
    }
  });

  test.each(['brand', 'bad'] as const)('a label on a %s button', (fill) => {
    expect(contrast(palette.onAccent, channels(palette[fill]))).toBeGreaterThanOrEqual(4.5);
  });
});
