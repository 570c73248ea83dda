import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Application } from '@/lib/api/generated';
import { formatFullName } from '@/lib/format/names';

interface ApplicantSheetProps {
  application: Application;
  visible: boolean;
  error?: unknown;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function getApplicantName({ applicant }: Application): string {
  return applicant ? formatFullName(applicant) : '';
}

/** Names only the kind of each warning: its cause may be a shift at another employer. */
export function SelectionWarningSheet({
  application,
  ...sheetProps
}: ApplicantSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('managerOffers.select.title', { name: getApplicantName(application) })}
      confirmLabel={t('managerOffers.select.confirm')}
    >
      <ListGroup variant="flush">
        {application.warnings?.map((warning) => (
          <ListRow
            key={warning}
            icon={warning === 'document_expired' ? CircleAlert : TriangleAlert}
            tone={warning === 'document_expired' ? 'danger' : 'warning'}
            title={t(`managerOffers.warnings.${warning}.title`)}
            subtitle={t(`managerOffers.warnings.${warning}.message`)}
          />
        ))}
      </ListGroup>
    </ConfirmSheet>
  );
}

export function ReleaseSeatSheet({
  application,
  ...sheetProps
}: ApplicantSheetProps): ReactElement {
  const { t } = useTranslation();
  const name = getApplicantName(application);
  return (
    <ConfirmSheet
      {...sheetProps}
      destructive
      title={t('managerOffers.release.title', { name })}
      message={t('managerOffers.release.message', { name })}
      confirmLabel={t('managerOffers.release.confirm')}
    />
  );
}
