const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];

/** In powers of 1,000, as Finder counts: "494 GB", "1.2 GB". */
export function formatBytes(bytes: number): string {
  let amount = bytes;
  let unit = 0;
  while (Math.round(amount) >= 1000 && unit < BYTE_UNITS.length - 1) {
    amount /= 1000;
    unit += 1;
  }
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${BYTE_UNITS[unit]}`;
}

/** Rounds down, so that a disk never reads "90%" before it has reached that threshold. */
export const formatPercent = (percent: number) => `${Math.floor(percent)}%`;

export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : plural}`;
}
