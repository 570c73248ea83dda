import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChip, FilterChipRow } from '@/components/ui/FilterChip';
import { PagedList } from '@/components/ui/PagedList';
import { useFormat } from '@/hooks/use-format';
import { useManagedOffers, useOfferSummary } from '@/hooks/use-managed-offers';
import { useNow } from '@/hooks/use-now';
import type { OfferStatus } from '@/lib/api/generated';
import { getWallDate } from '@/lib/format/wall-clock';
import { statuses } from '@/lib/statuses';

import { ManagedOfferCard } from './ManagedOfferCard';
import { OfferSummaryCard } from './OfferSummaryCard';

const LISTED_STATUSES: OfferStatus[] = ['open', 'draft', 'filled', 'past', 'cancelled'];

export function ManagedOfferList(): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel } = useFormat();
  const now = useNow();
  const [selectedStatus, setSelectedStatus] = useState<OfferStatus>('open');
  const offers = useManagedOffers(selectedStatus);
  const summary = useOfferSummary();
  const countByStatus: Partial<Record<OfferStatus, number>> = {
    open: summary.data?.openCount,
    draft: summary.data?.draftCount,
  };

  function formatStatusLabel(status: OfferStatus): string {
    const label = t(`managerOffers.filters.${status}`);
    return countByStatus[status] ? `${label} ${countByStatus[status]}` : label;
  }

  return (
    <PagedList
      query={offers}
      ItemComponent={ManagedOfferCard}
      onRefresh={() => Promise.all([offers.refetch(), summary.refetch()])}
      section={{
        getKey: (offer) => getWallDate(offer.start),
        getTitle: (offer) => formatDayLabel(offer.start, now),
      }}
      header={
        <>
          <OfferSummaryCard summary={summary.data} />
          <FilterChipRow>
            {LISTED_STATUSES.map((status) => (
              <FilterChip
                key={status}
                label={formatStatusLabel(status)}
                selected={status === selectedStatus}
                onPress={() => setSelectedStatus(status)}
              />
            ))}
          </FilterChipRow>
        </>
      }
      empty={
        <EmptyState
          icon={statuses.offer[selectedStatus].icon}
          title={t(`managerOffers.empty.${selectedStatus}.title`)}
          message={t(`managerOffers.empty.${selectedStatus}.message`)}
        />
      }
    />
  );
}
