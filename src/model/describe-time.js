import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { formatDate } from './date-formats';

const MINUTES_PER_HOUR = 60;

/** Returns "2 min ago", "Yesterday" or a date, in the words of the translation function t. */
export function describeTime(t, language, date) {
  const minuteCount = differenceInMinutes(new Date(), date);
  if (minuteCount < 1) {
    return t('home.time.justNow');
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return t('home.time.minutesAgo', { minuteCount });
  }
  if (isToday(date)) {
    return t('home.time.hoursAgo', { hourCount: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  if (isYesterday(date)) {
    return t('home.time.yesterday');
  }
  const pattern = t(isThisYear(date) ? 'home.time.dayPattern' : 'home.time.dayAndYearPattern');
  return formatDate(format(date, 'yyyy-MM-dd'), pattern, language);
}
