/** The recipient of "Contact support". */
export const SUPPORT_EMAIL = 'support@inkfield.app';

/** The non-consumable product, with the same id in App Store Connect and the Play Console. */
export const PRO_PRODUCT_ID = 'app.inkfield.pro';
