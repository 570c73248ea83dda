import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function OfferNotes({ notes }: { notes: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!notes) return null;
  return (
    <Card>
      <Column gap="sm">
        <Text variant="eyebrow">{t('offers.detail.notes')}</Text>
        <Text color="onSurfaceVariant" selectable>
          {notes}
        </Text>
      </Column>
    </Card>
  );
}
