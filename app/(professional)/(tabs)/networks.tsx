import { router } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipRow } from '@/components/networks/MembershipRow';
import { PrerequisiteBanner } from '@/components/networks/PrerequisiteBanner';
import { InboxButton } from '@/components/notifications/InboxButton';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useMemberships } from '@/hooks/use-memberships';
import { useMissingPrerequisite } from '@/hooks/use-missing-prerequisite';

export default function NetworksScreen(): ReactElement {
  const { t } = useTranslation();
  const memberships = useMemberships();
  const prerequisite = useMissingPrerequisite();
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          eyebrow={t('networks.eyebrow')}
          title={t('networks.title')}
          actions={<InboxButton />}
        />
      }
      footer={
        <ButtonPair
          secondary={{
            icon: MapPin,
            label: t('networks.findNearby'),
            onPress: () => router.push('/nearby'),
          }}
          primary={{
            icon: KeyRound,
            label: t('networks.enterCode'),
            onPress: () => router.push('/join'),
          }}
        />
      }
    >
      <PagedList
        query={memberships}
        variant="grouped"
        section={{
          getKey: ({ status }) => status,
          getTitle: ({ status }) => t(`networks.sections.${status}`),
        }}
        ItemComponent={MembershipRow}
        header={prerequisite && <PrerequisiteBanner prerequisite={prerequisite} />}
        empty={
          <EmptyState
            icon={Hospital}
            title={t('networks.empty.title')}
            message={t('networks.empty.message')}
          />
        }
      />
    </Screen>
  );
}
