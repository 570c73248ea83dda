import type { ReactElement } from 'react';

import { getErrorMessage } from '@/lib/api/api-error';

import { Banner } from './Banner';

/** Shows why a request failed, and nothing while `error` is absent. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  return error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null;
}
