import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Stack';
import { Stat } from '@/components/ui/Stat';
import type { OfferSummary } from '@/lib/api/generated';

const NO_VALUE = '–';

/** Keeps its size without a `summary`, so the list under it does not move when one arrives. */
export function OfferSummaryCard({ summary }: { summary?: OfferSummary }): ReactElement {
  const { t } = useTranslation();
  const { seatsDueToday, waitingCount, fillRatePercent: percent } = summary ?? {};
  return (
    <HeroCard>
      <Row wrap align="flex-start">
        <Stat
          onBrand
          value={seatsDueToday ?? NO_VALUE}
          label={t('managerOffers.summary.seatsDue', { count: seatsDueToday ?? 0 })}
        />
        <Stat
          onBrand
          value={waitingCount ?? NO_VALUE}
          label={t('managerOffers.summary.applicants', { count: waitingCount ?? 0 })}
        />
        <Stat
          onBrand
          value={percent === undefined ? NO_VALUE : t('managerOffers.summary.percent', { percent })}
          label={t('managerOffers.summary.fillRate')}
        />
      </Row>
    </HeroCard>
  );
}
