import { DEFAULT_THEME_ID } from '../theme/color-themes';
import { readRecord, writeRecord } from './key-value-records';

const SETTINGS_KEY = 'settings';

export const DEFAULT_SETTINGS = {
  language: 'system',
  colorScheme: 'system',
  themeId: DEFAULT_THEME_ID,
  accentColor: null,
  inkStyleId: 'pen',
  isAppLockEnabled: false,
  documentSort: 'newest',
  documentLayout: 'rows',
  toolStyles: {},
};

export function readSettings(services) {
  return { ...DEFAULT_SETTINGS, ...readRecord(services, SETTINGS_KEY) };
}

export function writeSettings(services, settings) {
  writeRecord(services, SETTINGS_KEY, settings);
}
