import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { DocumentAccess } from '@/lib/api/generated';
import { getDeviceTime } from '@/lib/format/wall-clock';
import { documentTypeIcons } from '@/lib/icons';

export function DocumentAccessRow({ item }: { item: DocumentAccess }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={documentTypeIcons[item.documentType]}
      title={item.institutionName}
      subtitle={t(`common.documentType.${item.documentType}`)}
      value={getDeviceTime(Date.parse(item.createdAt))}
    />
  );
}
