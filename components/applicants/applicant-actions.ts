import { createContext } from 'react';

import type { Application } from '@/lib/api/generated';

/** An action is absent when the offer's status does not allow it. */
export interface ApplicantActions {
  onSelect?: (application: Application) => Promise<void>;
  onRelease?: (application: Application) => void;
}

export const ApplicantActionsContext = createContext<ApplicantActions>({});
