import type { en } from '@/lib/i18n/en';

import type { AccountName } from './accounts';
import type { IdFinder } from './find-ids';

export type Texts = typeof en;

/** A state that the screenshot script imposes on a screen, besides its content. */
export type ScreenState = 'loading' | 'error' | 'offline' | 'long-names' | 'scrolled';

export interface Screen {
  /** Unique for its account. */
  name: string;
  /** The route's path without groups, as in `/offer/[id]`. */
  route: string;
  findId?: IdFinder;
  query?: string;
  /** The names of the controls to press, in order, once the route has loaded. */
  getPresses?: (texts: Texts) => string[];
  /** The presses edit a form, so leaving it asks for a confirmation. */
  hasUnsavedChanges?: boolean;
  states?: ScreenState[];
}

export type ScreensByAccount = Partial<Record<AccountName, Screen[]>>;

export const queryStates: ScreenState[] = ['loading', 'error', 'offline'];
export const allStates: ScreenState[] = [...queryStates, 'long-names'];
