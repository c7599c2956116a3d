import dayjs from 'dayjs';
import { getLocales } from 'expo-localization';
import { i18n } from '@/i18n/i18n';

/** An instant, or a calendar day written `YYYY-MM-DD`, which is that day in every zone. */
export type Moment = string | number | Date;

const PATTERNS = {
  day: { day: 'numeric', month: 'short' },
  dayInYear: { day: 'numeric', month: 'short', year: 'numeric' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// Building a formatter is slow on Hermes, and lists format a date in every row.
const formatters: Partial<Record<keyof typeof PATTERNS, Intl.DateTimeFormat>> = {};

function format(moment: Moment, pattern: keyof typeof PATTERNS): string {
  formatters[pattern] ??= new Intl.DateTimeFormat(
    getLocales().find(({ languageCode }) => languageCode === i18n.language)?.languageTag ?? i18n.language,
    PATTERNS[pattern],
  );
  return formatters[pattern].format(dayjs(moment).toDate());
}

/** "Jan 6", with the year when it isn't this one. */
export function formatDate(moment: Moment, now: Moment = Date.now()): string {
  return format(moment, dayjs(moment).isSame(now, 'year') ? 'day' : 'dayInYear');
}

/** "Wednesday, January 6". */
export function formatLongDate(moment: Moment): string {
  return format(moment, 'longDay');
}

export function formatTime(moment: Moment): string {
  return format(moment, 'time');
}

function calendarDaysFrom(now: Moment, moment: Moment): number {
  return Math.round(dayjs(moment).startOf('day').diff(dayjs(now).startOf('day'), 'day', true));
}

/** "Yesterday", "Today", "Tomorrow", or the date. */
export function formatDay(moment: Moment, now: Moment = Date.now()): string {
  const nearby = (['yesterday', 'today', 'tomorrow'] as const)[calendarDaysFrom(now, moment) + 1];
  return nearby ? i18n.t(`time.${nearby}`) : formatDate(moment, now);
}

/** "Tomorrow, 9:00 AM". */
export function formatDayAndTime(moment: Moment, now: Moment = Date.now()): string {
  return i18n.t('time.dayAndTime', { day: formatDay(moment, now), time: formatTime(moment) });
}

/** "Just now", "5 min ago", "3 h ago", "2 days ago", and the date after a week. */
export function formatAgo(moment: Moment, now: Moment = Date.now()): string {
  const minutes = dayjs(now).diff(moment, 'minute');
  if (minutes < 1) return i18n.t('time.now');
  if (minutes < 60) return i18n.t('time.minutesAgo', { count: minutes });
  if (minutes < 24 * 60) return i18n.t('time.hoursAgo', { count: Math.floor(minutes / 60) });
  const days = -calendarDaysFrom(now, moment);
  return days < 7 ? i18n.t('time.daysAgo', { count: days }) : formatDate(moment, now);
}

/** "1:05", for the length of a video. */
export function formatSeconds(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** The day on this device, as `YYYY-MM-DD`. */
export function toCalendarDay(moment: Moment = Date.now()): string {
  return dayjs(moment).format('YYYY-MM-DD');
}
