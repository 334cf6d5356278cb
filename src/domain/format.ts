import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

const numberFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** For example "1 word" or "1,284 words". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** For example "Today, 9:12" or "3 Jan, 21:40", in the device's time zone. */
export function formatDateTime(date: string | number): string {
  if (isToday(date)) {
    return format(date, "'Today,' H:mm");
  }
  if (isYesterday(date)) {
    return format(date, "'Yesterday,' H:mm");
  }
  return format(date, isThisYear(date) ? 'd MMM, H:mm' : 'd MMM yyyy, H:mm');
}
