import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useShareDownload } from '@/hooks/use-download';
import type { TimesheetSummary } from '@/lib/api/generated';

export function PayrollExport({ summary }: { summary: TimesheetSummary }): ReactElement | null {
  const { t } = useTranslation();
  const download = useShareDownload();
  const { month, approvedCount, pendingCount } = summary;
  if (approvedCount + pendingCount === 0) return null;

  const captions = [
    approvedCount > 0
      ? t('timesheets.export.included', { count: approvedCount })
      : t('timesheets.export.nothingApproved'),
    approvedCount > 0 && pendingCount > 0
      ? t('timesheets.export.excluded', { count: pendingCount })
      : '',
  ];
  return (
    <Column gap="sm">
      <Button
        variant={pendingCount > 0 ? 'secondary' : 'primary'}
        icon={Download}
        label={t('timesheets.export.action')}
        requiresNetwork
        disabled={approvedCount === 0}
        onPress={() =>
          download.mutateAsync({
            path: `/timesheets/export?month=${month}`,
            fileName: t('timesheets.export.fileName', { month }),
          })
        }
      />
      <Text variant="caption" color="onSurfaceMuted" align="center">
        {captions.join('\n').trim()}
      </Text>
    </Column>
  );
}
