import { W_9 } from './w-9';

export const FIELD_MAPS = { 'w-9': W_9 };
