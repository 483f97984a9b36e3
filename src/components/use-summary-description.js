import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { describeTime } from '../model/describe-time';

const REFRESH_INTERVAL_MS = 60_000;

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
