import { minutesInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';

import { formatDuration } from './durations';
import {
  countDaysBetween,
  getDeviceDate,
  getMinutesUntil,
  getTodayAt,
  getWallTime,
  parseWallDate,
} from './wall-clock';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const datePatterns = {
  /** Tue 12 Jan */
  short: 'EEE d MMM',
  /** Friday 15 January */
  long: 'EEEE d MMMM',
  /** 4 Mar 2031 */
  withYear: 'd\u00A0MMM\u00A0yyyy',
  /** 12 Jan */
  dayMonth: 'd\u00A0MMM',
  /** Sun 24 */
  weekdayDay: 'EEE d',
  /** Tue */
  weekday: 'EEE',
  /** Tuesday */
  weekdayLong: 'EEEE',
  /** January */
  month: 'LLLL',
  /** January 2027 */
  monthYear: 'LLLL yyyy',
};

export type DateStyle = keyof typeof datePatterns;

/** A `day` parameter is an RFC 3339 instant or a `YYYY-MM-DD` date; `now` is epoch milliseconds. */
export interface Formatter {
  formatDate: (day: string, style?: DateStyle) => string;
  /** "Today", or "Fri 15 Jan" beyond yesterday and tomorrow. */
  formatRelativeDay: (day: string, now?: number) => string;
  /** "Today · Tue 12 Jan", or "Fri 15 Jan" beyond yesterday and tomorrow. */
  formatDayLabel: (day: string, now?: number) => string;
  /** "12 Jan, 07:00", as sent. */
  formatDateTime: (instant: string) => string;
  /** "02:47" today and "11 Jan, 22:10" otherwise, in the device's zone. */
  formatMoment: (moment: string | number, now?: number) => string;
  /** "4 Mar 2031", in the device's zone, for an instant that the server sends in UTC. */
  formatMomentDate: (moment: string) => string;
  /** "in 4 h 20", "40 min ago" or "3 days ago". */
  formatRelativeTime: (instant: string, now?: number) => string;
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
  /** `cents` is in hundredths of the currency's unit. */
  formatMoney: (cents: number, currency: string) => string;
  formatFileSize: (bytes: number) => string;
}

export function createFormatter(language: string, t: TFunction): Formatter {
  const locale = language === 'fr' ? fr : enUS;

  /** French writes the first day of a month as an ordinal: "1er mai". */
  function formatWithPattern(date: Date, pattern: string): string {
    const isOrdinal = locale === fr && date.getDate() === 1;
    return format(date, isOrdinal ? pattern.replace('d', 'do') : pattern, { locale });
  }

  function formatDate(day: string, style: DateStyle = 'short'): string {
    return formatWithPattern(parseWallDate(day), datePatterns[style]);
  }

  function findDayName(day: string, now: number): string | undefined {
    const dayCount = countDaysBetween(getTodayAt(day, now), day);
    if (dayCount === 0) return t('common.time.today');
    if (dayCount === 1) return t('common.time.tomorrow');
    return dayCount === -1 ? t('common.time.yesterday') : undefined;
  }

  function formatDateWithDistantYear(day: string, now: number): string {
    const isThisYear = day.slice(0, 4) === getTodayAt(day, now).slice(0, 4);
    return isThisYear ? formatDate(day) : `${formatDate(day)} ${day.slice(0, 4)}`;
  }

  function formatTimeSpan(minutes: number): string {
    if (minutes < minutesInDay) return formatDuration(minutes);
    return t('common.time.days', { count: Math.round(minutes / minutesInDay) });
  }

  function formatNumber(value: number, maximumFractionDigits = 1): string {
    return new Intl.NumberFormat(language, { maximumFractionDigits }).format(value);
  }

  return {
    formatDate,
    formatNumber,
    formatRelativeDay: (day, now = Date.now()) =>
      findDayName(day, now) ?? formatDateWithDistantYear(day, now),
    formatDayLabel(day, now = Date.now()) {
      const dayName = findDayName(day, now);
      return dayName ? `${dayName} · ${formatDate(day)}` : formatDateWithDistantYear(day, now);
    },
    formatDateTime: (instant) => `${formatDate(instant, 'dayMonth')}, ${getWallTime(instant)}`,
    formatMoment(moment, now = Date.now()) {
      const date = new Date(moment);
      const isToday = getDeviceDate(date) === getDeviceDate(now);
      return formatWithPattern(date, isToday ? 'HH:mm' : `${datePatterns.dayMonth}, HH:mm`);
    },
    formatMomentDate: (moment) => formatDate(getDeviceDate(Date.parse(moment)), 'withYear'),
    formatRelativeTime(instant, now = Date.now()) {
      const minutes = getMinutesUntil(instant, now);
      if (minutes === 0) return t('common.time.justNow');
      if (minutes > 0) return t('common.time.in', { duration: formatTimeSpan(minutes) });
      const elapsedMinutes = -minutes;
      const roundedMinutes =
        elapsedMinutes < 60 ? elapsedMinutes : Math.floor(elapsedMinutes / 60) * 60;
      return t('common.time.ago', { duration: formatTimeSpan(roundedMinutes) });
    },
    formatMoney: (cents, currency) =>
      new Intl.NumberFormat(language, { style: 'currency', currency }).format(cents / 100),
    formatFileSize: (bytes) =>
      bytes < MEGABYTE
        ? t('common.fileSize.kilobytes', { size: formatNumber(Math.ceil(bytes / KILOBYTE)) })
        : t('common.fileSize.megabytes', { size: formatNumber(bytes / MEGABYTE) }),
  };
}
