/** Dates in the business's time zone. A date is `YYYY-MM-DD`; an instant is ISO text or epoch ms. */
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export type Instant = string | number;

const DATE_FORMAT = 'YYYY-MM-DD';
const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  wallClockFormats.set(timeZone, format);
  return format;
}

/** The dayjs timezone plugin parses locale text with `Date`, which Hermes does not support. */
export function getWallClock(instant: Instant, timeZone: string): Dayjs {
  const text = getWallClockFormat(timeZone).format(new Date(instant));
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(
    Number,
  );
  // With `hour12: false`, en-US writes midnight as 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute));
}

export function getBusinessDate(instant: Instant, timeZone: string): string {
  return getWallClock(instant, timeZone).format(DATE_FORMAT);
}

export function parseDate(date: string): Dayjs {
  return dayjs.utc(date);
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return parseDate(endDate).diff(parseDate(startDate), 'day');
}
