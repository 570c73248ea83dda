import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FilterChip, FilterChipRow } from '@/components/ui/FilterChip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useOfferTypeOptions } from '@/hooks/use-enum-options';
import { useJoinedInstitutions } from '@/hooks/use-memberships';
import { institutionKindIcons } from '@/lib/icons';
import { useFeedFiltersStore } from '@/lib/stores/feed-filters-store';

import { DateFilterChip } from './DateFilterChip';

export function FeedFilterChips(): ReactElement {
  return (
    <FilterChipRow>
      <TypeFilterChip />
      <DateFilterChip />
      <InstitutionFilterChip />
    </FilterChipRow>
  );
}

function TypeFilterChip(): ReactElement {
  const { t } = useTranslation();
  const offerTypeOptions = useOfferTypeOptions();
  const { filters, updateFilters } = useFeedFiltersStore();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        hasOptions
        label={filters.type ? t(`common.offerType.${filters.type}`) : t('offers.filters.type')}
        selected={filters.type !== undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => updateFilters({ type: undefined })}
      />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('offers.filters.type')}
        options={offerTypeOptions}
        value={filters.type ?? null}
        onSelect={(type) => updateFilters({ type })}
      />
    </>
  );
}

function InstitutionFilterChip(): ReactElement {
  const { t } = useTranslation();
  const { filters, updateFilters } = useFeedFiltersStore();
  const { data: institutions = [], isPending, error } = useJoinedInstitutions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        hasOptions
        label={filters.institution?.name ?? t('offers.filters.institution')}
        selected={filters.institution !== undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => updateFilters({ institution: undefined })}
      />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('offers.filters.institution')}
        options={institutions.map(({ id, name, kind }) => ({
          value: id,
          label: name,
          icon: institutionKindIcons[kind],
        }))}
        value={filters.institution?.id ?? null}
        onSelect={(selectedId) =>
          updateFilters({ institution: institutions.find(({ id }) => id === selectedId) })
        }
      >
        {isPending && <RowsSkeleton />}
        <ErrorBanner error={error} />
      </OptionSheet>
    </>
  );
}
