export { radius, size, space } from './metrics';
export { tint, type Tone } from './palette';
export { makeStyles, usePalette } from './scheme';
export { useCramped, useScaledText, useTextScale } from './textSize';
export { timing } from './timing';
export { face, typeScale } from './type';
