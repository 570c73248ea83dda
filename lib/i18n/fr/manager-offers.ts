import type { managerOffers as en } from '../en/manager-offers';

export const managerOffers: typeof en = {};
