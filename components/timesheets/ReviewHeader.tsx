import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useApproveAllTimesheets } from '@/hooks/use-timesheets';
import { useToast } from '@/hooks/use-toast';
import type { TimesheetSummary } from '@/lib/api/generated';
import { getFirstDateOfMonth } from '@/lib/format/months';

export function ReviewHeader({ summary }: { summary: TimesheetSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { showSuccess, showInfo } = useToast();
  const isOnline = useIsOnline();
  const approval = useApproveAllTimesheets();
  const [isConfirming, setIsConfirming] = useState(false);
  // Fixed when the sheet opens: a correction that arrives behind the sheet is not approved unseen.
  const [reviewed, setReviewed] = useState(summary);

  function openSheet(): void {
    approval.reset();
    setReviewed(summary);
    setIsConfirming(true);
  }

  async function approveAll(): Promise<void> {
    const { approvedCount, pendingCount } = await approval.mutateAsync({
      month: reviewed.month,
      unchangedSince: reviewed.generatedAt,
    });
    setIsConfirming(false);
    if (pendingCount > 0) showInfo(t('timesheets.approveAll.changed', { count: pendingCount }));
    else showSuccess(t('timesheets.approveAll.done', { count: approvedCount }));
  }

  return (
    <>
      {summary.pendingCount > 0 && (
        <SectionHeader
          title={t('timesheets.count', { count: summary.pendingCount })}
          action={{
            label: t('timesheets.approveAll.action'),
            disabled: !isOnline,
            onPress: openSheet,
          }}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('timesheets.approveAll.title', { count: reviewed.pendingCount })}
        message={t('timesheets.approveAll.message', {
          month: formatDate(getFirstDateOfMonth(reviewed.month), 'monthYear'),
        })}
        confirmLabel={t('timesheets.approveAll.action')}
        error={approval.error}
        onConfirm={approveAll}
      />
    </>
  );
}
