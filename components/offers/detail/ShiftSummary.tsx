import type { ReactElement } from 'react';

import { TimeRange } from '@/components/offers/TimeRange';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import type { Offer } from '@/lib/api/generated';
import { createStyles, radius, spacing } from '@/lib/theme';

/** Names the shift that a sheet is about. */
export function ShiftSummary({ offer }: { offer: Offer }): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormat();
  return (
    <Column gap="xs" accessible style={styles.summary}>
      <Text variant="eyebrow">{formatDate(offer.start, 'long')}</Text>
      <TimeRange start={offer.start} end={offer.end} />
      <Text color="onSurfaceVariant">{`${offer.department} · ${offer.institutionName}`}</Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
