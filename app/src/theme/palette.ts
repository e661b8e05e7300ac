const dark = {
  canvas: '#090b11',
  panel: '#0e121c',
  well: '#151b2e',
  card: 'rgba(128,150,200,0.06)',
  rule: 'rgba(128,150,200,0.17)',
  wash: 'rgba(128,150,200,0.14)',
  scrim: 'rgba(0,0,0,0.62)',
  ink: '#e4e9f4',
  inkSoft: '#97a3bf',
  inkFaint: '#7d8aa8',
  brand: '#7099ff',
  good: '#43d6a0',
  rest: '#b09bff',
  warn: '#f2c261',
  bad: '#ff7a7a',
  onAccent: '#090b11',
  knob: '#ffffff',
};

export type Palette = typeof dark;

const light: Palette = {
  canvas: '#f5f7fb',
  panel: '#ffffff',
  well: '#e6ebf6',
  card: '#ffffff',
  rule: 'rgba(50,70,125,0.17)',
  wash: 'rgba(50,70,125,0.1)',
  scrim: 'rgba(9,11,17,0.5)',
  ink: '#161c2d',
  inkSoft: '#4a5673',
  inkFaint: '#586481',
  brand: '#2a55cc',
  good: '#086b4a',
  rest: '#6045c4',
  warn: '#7d5700',
  bad: '#b32730',
  onAccent: '#ffffff',
  knob: '#ffffff',
};

export const palettes = { dark, light };

export type Scheme = keyof typeof palettes;

/** The colours that text and icons may take. */
export type Tone =
  'ink' | 'inkSoft' | 'inkFaint' | 'brand' | 'good' | 'rest' | 'warn' | 'bad' | 'onAccent';

/** A tone thinned into a ground on which text of that same tone stays readable. */
export function tint(hex: string, alpha = 0.13): string {
  return (
    hex +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
