import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../model/date-formats';

const REFRESH_INTERVAL_MS = 60_000;
const MINUTES_PER_HOUR = 60;

function describeTime(t, language, date) {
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

/** Returns a line such as "6 pages · 2 min ago", and keeps it current. */
export function useSummaryDescription({ pageCount, updatedAt }) {
  const { t, i18n } = useTranslation();
  const [, refreshTime] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (pageCount === 0) {
    return t('home.unreadable');
  }
  const time = describeTime(t, i18n.language, new Date(updatedAt));
  return `${t('common.pageCount', { count: pageCount })} · ${time}`;
}
