import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Eye from 'lucide-react-native/icons/eye';
import Files from 'lucide-react-native/icons/files';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { StatusChip } from '@/components/ui/StatusChip';
import type { Document } from '@/lib/api/generated';
import { formatDuration } from '@/lib/format/durations';
import { statuses } from '@/lib/statuses';

function DocumentsLink({ documents }: { documents: Document[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const uploadedDocuments = documents?.filter(({ status }) => status === 'uploaded');
  const count = uploadedDocuments?.length;
  const worstValidity = (['expired', 'expiring'] as const).find((validity) =>
    uploadedDocuments?.some((document) => document.validity === validity),
  );
  const subtitle = count
    ? t('profile.links.documentCount', { count })
    : t('profile.links.noDocuments');
  return (
    <ListRow
      icon={Files}
      title={t('documents.title')}
      subtitle={documents && subtitle}
      subtitleColor={count ? undefined : 'warning'}
      onPress={() => router.push('/documents')}
    >
      {worstValidity && (
        <Row>
          <StatusChip status={statuses.document[worstValidity]} />
        </Row>
      )}
    </ListRow>
  );
}

interface ProfileLinksProps {
  documents: Document[] | undefined;
  /** The approved minutes of the current month. */
  approvedMinutes: number | undefined;
}

export function ProfileLinks({ documents, approvedMinutes }: ProfileLinksProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('profile.sections.documents')} />
      <ListGroup>
        <DocumentsLink documents={documents} />
        <ListRow
          icon={Eye}
          title={t('documents.accesses.title')}
          onPress={() => router.push('/document-accesses')}
        />
      </ListGroup>
      <SectionHeader title={t('profile.sections.shifts')} />
      <ListGroup>
        <ListRow
          icon={ClipboardCheck}
          title={t('profile.links.hours')}
          subtitle={
            approvedMinutes
              ? t('profile.links.approvedHours', { duration: formatDuration(approvedMinutes) })
              : t('profile.links.hoursSubtitle')
          }
          onPress={() => router.push('/my-hours')}
        />
        <ListRow
          icon={BellRing}
          title={t('profile.links.alerts')}
          subtitle={t('profile.links.alertsSubtitle')}
          onPress={() => router.push('/alerts')}
        />
        <ListRow
          icon={CalendarSync}
          title={t('profile.links.calendar')}
          subtitle={t('profile.links.calendarSubtitle')}
          onPress={() => router.push('/calendar-subscription')}
        />
      </ListGroup>
      <SectionHeader title={t('profile.sections.account')} />
      <ListGroup>
        <ListRow
          icon={Settings}
          title={t('settings.title')}
          subtitle={t('profile.links.settingsSubtitle')}
          onPress={() => router.push('/settings')}
        />
      </ListGroup>
    </>
  );
}
