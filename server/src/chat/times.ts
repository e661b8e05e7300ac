export type TimeWriter = (time: Date | string) => string;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-GB', { timeZone }));
  } catch {
    return false;
  }
}

/** Writes times as the asker's phone shows them: "09:39" today, otherwise "6 Jan 2027 09:39". */
export function timeWriter(now: Date, phoneZone: string | undefined): TimeWriter {
  const isKnown = phoneZone !== undefined && isTimeZone(phoneZone);
  const timeZone = isKnown ? phoneZone : 'UTC';
  const day = new Intl.DateTimeFormat('en-GB', { timeZone, dateStyle: 'medium' });
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  return (time) => {
    const date = new Date(time);
    const prefix = day.format(date) === day.format(now) ? '' : `${day.format(date)} `;
    return `${prefix}${clock.format(date)}${isKnown ? '' : ' UTC'}`;
  };
}
