import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxButton } from '@/components/notifications/InboxButton';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { ProfileLinks } from '@/components/profile/ProfileLinks';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useDocuments } from '@/hooks/use-documents';
import { useProfile } from '@/hooks/use-profile';
import { useTimesheetSummary } from '@/hooks/use-timesheets';
import { getWallMonth } from '@/lib/format/months';
import { getDeviceDate } from '@/lib/format/wall-clock';
import { radius } from '@/lib/theme';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const documentsQuery = useDocuments();
  const summaryQuery = useTimesheetSummary(getWallMonth(getDeviceDate()));
  return (
    <Screen
      header={
        <ScreenHeader
          eyebrow={t('profile.eyebrow')}
          title={t('profile.title')}
          actions={<InboxButton />}
        />
      }
      onRefresh={() =>
        Promise.all([profileQuery.refetch(), documentsQuery.refetch(), summaryQuery.refetch()])
      }
    >
      <QueryState
        query={profileQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={134} borderRadius={radius.hero} />
          </Skeleton>
        }
      >
        {(profile) => <ProfileCard profile={profile} />}
      </QueryState>
      <ProfileLinks
        documents={documentsQuery.data}
        approvedMinutes={summaryQuery.data?.workedMinutes}
      />
    </Screen>
  );
}
