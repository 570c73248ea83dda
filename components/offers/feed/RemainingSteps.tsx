import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Hospital from 'lucide-react-native/icons/hospital';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxButton } from '@/components/notifications/InboxButton';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusChip } from '@/components/ui/StatusChip';
import type { Onboarding } from '@/lib/api/generated';
import { statuses } from '@/lib/statuses';

const steps = [
  { name: 'profile', flag: 'hasProfile', icon: UserRound, href: '/profile-setup' },
  { name: 'document', flag: 'hasDocument', icon: FileText, href: '/documents' },
  { name: 'network', flag: 'hasPendingMembership', icon: Hospital, href: '/networks' },
] as const;

interface RemainingStepsProps {
  onboarding: Onboarding;
  onRefresh: () => Promise<unknown>;
}

/** Replaces the feed until an institution has accepted the professional. */
export function RemainingSteps({ onboarding, onRefresh }: RemainingStepsProps): ReactElement {
  const { t } = useTranslation();
  const remainingSteps = steps.filter(({ flag }) => !onboarding[flag]);
  const [nextStep] = remainingSteps;

  function renderStatus({ name, flag }: (typeof steps)[number]): ReactElement | undefined {
    if (!onboarding[flag]) return undefined;
    if (name === 'network') return <StatusChip status={statuses.membership.pending} />;
    return <Chip label={t('offers.steps.done')} tone="success" icon={Check} />;
  }

  return (
    <Screen
      onRefresh={onRefresh}
      header={
        <ScreenHeader
          eyebrow={t('offers.steps.eyebrow')}
          title={t('offers.title')}
          actions={<InboxButton />}
        />
      }
      footer={
        nextStep && (
          <Button label={t('common.continue')} onPress={() => router.navigate(nextStep.href)} />
        )
      }
    >
      <OfflineBanner />
      <HeroCard
        titleVariant="titleSmall"
        title={
          nextStep
            ? t('offers.steps.title', { count: remainingSteps.length })
            : t('offers.steps.waitingTitle')
        }
        subtitle={t(nextStep ? 'offers.steps.subtitle' : 'offers.steps.waitingSubtitle')}
      />
      <ListGroup>
        {steps.map((step) => (
          <ListRow
            key={step.name}
            icon={step.icon}
            tone={step === nextStep ? 'accent' : 'neutral'}
            title={t(`offers.steps.${step.name}`)}
            subtitle={onboarding[step.flag] ? undefined : t(`offers.steps.${step.name}Hint`)}
            trailing={renderStatus(step)}
            onPress={step.name === 'profile' ? undefined : () => router.navigate(step.href)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
