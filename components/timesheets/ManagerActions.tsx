import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Stack';
import { useMarkNoShow, useReopenTimesheet } from '@/hooks/use-timesheets';
import { useToast } from '@/hooks/use-toast';
import type { Timesheet } from '@/lib/api/generated';

import { ApproveButton } from './ApproveButton';
import { CorrectButton } from './CorrectButton';

export function ManagerActions({ timesheet }: { timesheet: Timesheet }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const mutations = {
    noShow: useMarkNoShow(timesheet.id),
    reopen: useReopenTimesheet(timesheet.id),
  };
  const [action, setAction] = useState<keyof typeof mutations>('noShow');
  const [isConfirming, setIsConfirming] = useState(false);

  function askConfirmation(newAction: keyof typeof mutations): void {
    mutations[newAction].reset();
    setAction(newAction);
    setIsConfirming(true);
  }

  async function submitAction(): Promise<void> {
    await mutations[action].mutateAsync();
    setIsConfirming(false);
    showSuccess(t(`timesheets.${action}.done`));
  }

  return (
    <>
      {timesheet.status === 'pending' ? (
        <>
          <Row wrap>
            <CorrectButton
              timesheet={timesheet}
              label={t('timesheets.correction.action')}
              variant="secondary"
              size="compact"
              style={styles.button}
            />
            <Button
              label={t('timesheets.noShow.action')}
              variant="dangerSecondary"
              size="compact"
              requiresNetwork
              onPress={() => askConfirmation('noShow')}
              style={styles.button}
            />
          </Row>
          <ApproveButton timesheet={timesheet} />
        </>
      ) : (
        <Button
          label={t('timesheets.reopen.action')}
          variant="secondary"
          icon={LockOpen}
          requiresNetwork
          onPress={() => askConfirmation('reopen')}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`timesheets.${action}.title`)}
        message={t(`timesheets.${action}.message`)}
        confirmLabel={t(`timesheets.${action}.action`)}
        destructive={action === 'noShow'}
        error={mutations[action].error}
        onConfirm={submitAction}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
