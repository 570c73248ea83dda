import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import type { Applicant, Application } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';

interface ApplicantChipsProps {
  application: Application;
  applicant: Applicant;
}

export function ApplicantChips({ application, applicant }: ApplicantChipsProps): ReactElement {
  const { t } = useTranslation();
  if (application.hasShiftOverlap) {
    return (
      <Row>
        <Chip icon={CalendarX} label={t('managerOffers.applicant.unavailable')} />
      </Row>
    );
  }
  const restWarnings = application.warnings?.filter((warning) => warning !== 'document_expired');
  return (
    <Row gap="xs" wrap>
      {restWarnings?.map((warning) => (
        <Chip
          key={warning}
          tone="warning"
          icon={TriangleAlert}
          label={t(`managerOffers.warnings.${warning}.title`)}
        />
      ))}
      <DocumentChips applicant={applicant} />
      <Chip
        label={t('managerOffers.applicant.weekHours', {
          duration: formatDuration(applicant.weekMinutes),
        })}
      />
    </Row>
  );
}

export function DocumentChips({ applicant }: { applicant: Applicant }): ReactElement {
  const { t } = useTranslation();
  if (applicant.documentCount === 0) {
    return <Chip tone="warning" icon={CircleAlert} label={t('team.noDocuments')} />;
  }
  if (applicant.expiredDocumentTypes.length === 0) {
    return (
      <Chip tone="success" icon={ShieldCheck} label={t('managerOffers.applicant.documentsValid')} />
    );
  }
  return (
    <>
      {applicant.expiredDocumentTypes.map((type) => (
        <Chip
          key={type}
          tone="danger"
          icon={CircleAlert}
          label={t(`managerOffers.applicant.expired.${type}`)}
        />
      ))}
    </>
  );
}
