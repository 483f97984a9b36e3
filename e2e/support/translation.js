import { createI18n } from '../../src/i18n/create-i18n';

export const translateToEnglish = createI18n('en').t;
