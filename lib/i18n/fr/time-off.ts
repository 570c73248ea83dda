import type { timeOff as en } from '../en/time-off';

export const timeOff: typeof en = {};
