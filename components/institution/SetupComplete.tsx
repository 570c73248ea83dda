import { router } from 'expo-router';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Send from 'lucide-react-native/icons/send';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useInstitution } from '@/hooks/use-institution';

import { JoinCodeCard } from './CodeCard';

const steps = [
  { name: 'shareStep', icon: Send },
  { name: 'reviewStep', icon: UserRoundCheck },
  { name: 'publishStep', icon: BriefcaseMedical },
] as const;

export function SetupComplete(): ReactElement {
  const { t } = useTranslation();
  const query = useInstitution();
  return (
    <Screen
      header={
        <ScreenHeader
          eyebrow={t('institution.setup.readyEyebrow')}
          title={t('institution.setup.readyTitle')}
        />
      }
      footer={
        <Button label={t('common.continue')} onPress={() => router.dismissTo('/manager/offers')} />
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(institution) => (
          <>
            <JoinCodeCard institution={institution} />
            <SectionHeader title={t('institution.setup.nextSteps')} />
            <ListGroup>
              {steps.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={t(`institution.setup.${name}`)}
                  subtitle={t(`institution.setup.${name}Detail`)}
                />
              ))}
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
