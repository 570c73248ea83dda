import type { timesheets as en } from '../en/timesheets';

export const timesheets: typeof en = {};
