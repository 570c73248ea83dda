import type { offers as en } from '../en/offers';

export const offers: typeof en = {};
