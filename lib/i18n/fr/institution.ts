import type { institution as en } from '../en/institution';

export const institution: typeof en = {};
