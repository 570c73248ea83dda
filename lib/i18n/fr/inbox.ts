import type { inbox as en } from '../en/inbox';

export const inbox: typeof en = {};
