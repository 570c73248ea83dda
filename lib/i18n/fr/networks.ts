import type { networks as en } from '../en/networks';

export const networks: typeof en = {};
