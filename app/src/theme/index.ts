export { radius, size, space } from './metrics';
export { tint, type Tone } from './palette';
export { makeStyles, usePalette } from './scheme';
export { timing } from './timing';
export { face, typeScale } from './type';
