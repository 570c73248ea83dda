import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InstitutionAlerts } from '@/components/alerts/InstitutionAlerts';
import { OfferAlerts } from '@/components/alerts/OfferAlerts';
import { ReminderSetting } from '@/components/alerts/ReminderSetting';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { Banner } from '@/components/ui/Banner';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAlertPreferences } from '@/hooks/use-alert-preferences';
import { useMe } from '@/hooks/use-me';
import { invalidateResources } from '@/lib/api/query-client';

export default function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const preferences = useAlertPreferences();
  return (
    <Screen
      onRefresh={() => invalidateResources(['account', 'membership'])}
      header={
        <ScreenHeader
          variant="back"
          fallbackHref="/profile"
          eyebrow={t('timeOff.eyebrow')}
          title={t('timeOff.title')}
        />
      }
    >
      <PermissionBanner />
      {me.data?.pushEnabled === false && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('timeOff.notificationsOff')}
          action={{ label: t('common.openSettings'), onPress: () => router.push('/settings') }}
        />
      )}
      <QueryState query={preferences}>
        {(savedPreferences) => (
          <>
            <OfferAlerts savedPreferences={savedPreferences} />
            <InstitutionAlerts />
          </>
        )}
      </QueryState>
      <SectionHeader title={t('timeOff.reminder.section')} />
      <ReminderSetting />
    </Screen>
  );
}
