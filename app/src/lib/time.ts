import dayjs from 'dayjs';
import { countOf } from './format';

type Time = string | number;

function split(totalSec: number) {
  const whole = Math.max(0, Math.floor(totalSec));
  return {
    days: Math.floor(whole / 86_400),
    hours: Math.floor(whole / 3600) % 24,
    minutes: Math.floor(whole / 60) % 60,
    seconds: whole % 60,
  };
}

const since = (time: Time, now: number) => split((now - new Date(time).getTime()) / 1000);

/** "just now", "14 s ago", "12 min ago", "3 h ago", "2 days ago" */
export function formatAgo(time: Time, now: number): string {
  const { days, hours, minutes, seconds } = since(time, now);
  if (days) return `${countOf(days, 'day')} ago`;
  if (hours) return `${hours} h ago`;
  if (minutes) return `${minutes} min ago`;
  return seconds < 10 ? 'just now' : `${seconds} s ago`;
}

/** "now", "2m", "3h", "1d": for the narrow end of a row. */
export function formatAge(time: Time, now: number): string {
  const { days, hours, minutes } = since(time, now);
  if (days) return `${days}d`;
  if (hours) return `${hours}h`;
  return minutes ? `${minutes}m` : 'now';
}

/** "12d 4h", "4h 12m", "5m", "20s" */
export function formatUptime(totalSec: number): string {
  const { days, hours, minutes, seconds } = split(totalSec);
  if (days) return `${days}d ${hours}h`;
  if (hours) return `${hours}h ${minutes}m`;
  return minutes ? `${minutes}m` : `${seconds}s`;
}

/** "48 s", "2 min", "2 min 5 s" */
export function formatDuration(totalSec: number): string {
  const whole = Math.max(0, Math.round(totalSec));
  if (whole < 60) return `${whole} s`;
  const minutes = `${Math.floor(whole / 60)} min`;
  return whole % 60 ? `${minutes} ${whole % 60} s` : minutes;
}

/** "9:58", counting up or down; never below "0:00". */
export function formatTimer(ms: number): string {
  const whole = Math.max(0, Math.floor(ms / 1000));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export const formatClock = (time: Time) => dayjs(time).format('HH:mm');

export const formatClockSeconds = (time: Time) => dayjs(time).format('HH:mm:ss');

export const formatDate = (time: Time) => dayjs(time).format('D MMM YYYY');

const calendarDaysAgo = (time: Time, now: number) =>
  dayjs(now).startOf('day').diff(dayjs(time).startOf('day'), 'day');

/** "Today", "Yesterday", "Monday", "3 Jan", "3 Jan 2025" */
export function formatDay(time: Time, now: number): string {
  const daysAgo = calendarDaysAgo(time, now);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < 7) return dayjs(time).format('dddd');
  return dayjs(time).isSame(now, 'year') ? dayjs(time).format('D MMM') : formatDate(time);
}

/** "today 09:41", "yesterday 17:20", "Monday 08:55": for the middle of a sentence. */
export function formatMoment(time: Time, now: number): string {
  const day = formatDay(time, now);
  const isProperName = ![0, 1].includes(calendarDaysAgo(time, now));
  return `${isProperName ? day : day.toLowerCase()} ${formatClock(time)}`;
}
