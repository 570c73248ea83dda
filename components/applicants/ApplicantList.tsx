import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useApplicants } from '@/hooks/use-applicants';
import type { Application, Offer } from '@/lib/api/generated';
import { invalidateResources } from '@/lib/api/query-client';
import { getEffectiveStatus } from '@/lib/manager-offers/offer-state';

import { ApplicantActionsProvider } from './ApplicantActionsProvider';
import { ApplicantCard } from './ApplicantCard';

interface ApplicantListProps {
  offer: Offer;
  now: number;
  header: ReactNode;
  footer: ReactNode;
}

function getSectionKey({ status }: Application): 'confirmed' | 'waiting' | 'others' {
  if (status === 'selected') return 'confirmed';
  return status === 'applied' ? 'waiting' : 'others';
}

export function ApplicantList({ offer, now, header, footer }: ApplicantListProps): ReactElement {
  const { t } = useTranslation();
  const applicants = useApplicants(offer.id);
  const status = getEffectiveStatus(offer, now);
  const emptyKey = status === 'open' ? 'noApplicantsYet' : 'noApplicants';
  return (
    <ApplicantActionsProvider offerStatus={status}>
      <PagedList
        query={applicants}
        ItemComponent={ApplicantCard}
        header={header}
        footer={footer}
        onRefresh={() => invalidateResources(['offer'])}
        section={{
          getKey: getSectionKey,
          getTitle: (application) =>
            t(`managerOffers.sections.${getSectionKey(application)}`, {
              waitingCount: offer.waitingCount,
            }),
          getDetail: ([, second]) =>
            second?.status === 'applied' ? t('managerOffers.sections.order') : undefined,
        }}
        empty={
          <EmptyState
            icon={UsersRound}
            tone={status === 'open' ? 'accent' : 'neutral'}
            title={t(`managerOffers.detail.${emptyKey}.title`)}
            message={t(`managerOffers.detail.${emptyKey}.message`)}
          />
        }
      />
    </ApplicantActionsProvider>
  );
}
