const FIRST_MS = 500;
/** Well inside the 60 s in which a confirmed command can be claimed. */
const LONGEST_MS = 15_000;

/** Doubles with each failure. Half of it is random, so that a fleet does not return all at once. */
export function redialDelay(failures: number, random = Math.random()) {
  return (Math.min(LONGEST_MS, FIRST_MS * 2 ** failures) * (1 + random)) / 2;
}
