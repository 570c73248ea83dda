import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';

/** Goes above the submit button, where the user is looking when a submission fails. */
export function FormError({
  form,
}: {
  form: { errorMessage: string | undefined };
}): ReactElement | null {
  return form.errorMessage ? <Banner tone="danger" message={form.errorMessage} /> : null;
}
