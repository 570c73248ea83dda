import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatusAppearance } from '@/lib/statuses';

import { Chip } from './Chip';

export function StatusChip({ status }: { status: StatusAppearance }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(status.labelKey)} tone={status.tone} icon={status.icon} />;
}
