import { FORM_2848 } from './2848';
import { FORM_8821 } from './8821';
import { FORM_8822 } from './8822';
import { FORM_8822_B } from './8822-b';
import { FORM_SS_4 } from './ss-4';
import { FORM_W_7 } from './w-7';
import { FORM_W_8BEN } from './w-8ben';
import { FORM_W_9 } from './w-9';

export const FIELD_MAPS = {
  'w-9': FORM_W_9,
  'w-8ben': FORM_W_8BEN,
  'w-7': FORM_W_7,
  'ss-4': FORM_SS_4,
  8821: FORM_8821,
  2848: FORM_2848,
  8822: FORM_8822,
  '8822-b': FORM_8822_B,
};
