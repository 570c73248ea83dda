import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useFormat } from '@/hooks/use-format';
import { useApproveTimesheet } from '@/hooks/use-timesheets';
import { useToast } from '@/hooks/use-toast';
import type { Timesheet } from '@/lib/api/generated';
import { formatWorkerName } from '@/lib/timesheets/timesheet-texts';

interface ApproveButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  timesheet: Timesheet;
}

export function ApproveButton({ timesheet, ...buttonProps }: ApproveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { showSuccess, showError } = useToast();
  const approval = useApproveTimesheet();
  return (
    <Button
      {...buttonProps}
      label={t('timesheets.approve.action')}
      accessibilityLabel={t('timesheets.approve.label', {
        name: formatWorkerName(timesheet, t),
        date: formatDate(timesheet.start, 'long'),
      })}
      requiresNetwork
      onPress={() =>
        approval
          .mutateAsync(timesheet)
          .then(() => showSuccess(t('timesheets.approve.done')), showError)
      }
    />
  );
}
