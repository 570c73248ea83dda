import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useRevokeCalendarFeed } from '@/hooks/use-calendar-feed';
import { useToast } from '@/hooks/use-toast';

interface CalendarLinkActionsProps {
  onReplace: () => Promise<void>;
  onRevoked: () => void;
}

export function CalendarLinkActions({
  onReplace,
  onRevoked,
}: CalendarLinkActionsProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const revocation = useRevokeCalendarFeed();
  const [openSheet, setOpenSheet] = useState<'replace' | 'revoke'>();

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  async function revokeLink(): Promise<void> {
    await revocation.mutateAsync();
    onRevoked();
    showSuccess(t('schedule.calendar.revoke.done'));
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Link}
          title={t('schedule.calendar.replace.action')}
          requiresNetwork
          onPress={() => setOpenSheet('replace')}
        />
        <ListRow
          icon={Unlink}
          tone="danger"
          title={t('schedule.calendar.revoke.action')}
          requiresNetwork
          onPress={() => setOpenSheet('revoke')}
        />
      </ListGroup>
      <ConfirmSheet
        visible={openSheet === 'replace'}
        onClose={closeSheet}
        title={t('schedule.calendar.replace.title')}
        message={t('schedule.calendar.replace.message')}
        confirmLabel={t('schedule.calendar.replace.action')}
        onConfirm={() => onReplace().then(closeSheet, showError)}
      />
      <ConfirmSheet
        visible={openSheet === 'revoke'}
        onClose={closeSheet}
        title={t('schedule.calendar.revoke.title')}
        message={t('schedule.calendar.revoke.message')}
        confirmLabel={t('schedule.calendar.revoke.action')}
        destructive
        onConfirm={() => revokeLink().then(closeSheet, showError)}
      />
    </>
  );
}
