import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Stat } from '@/components/ui/Stat';
import { useDisplaySize } from '@/hooks/use-display-size';
import { createStyles } from '@/lib/theme';

/** Dividers keep neighbouring durations, such as "22 h 15" and "8 h", from reading as one. */
export function TotalsRow({
  totals,
}: {
  totals: { value: string; label: string }[];
}): ReactElement {
  const styles = useStyles();
  // Large text wraps the totals, which would leave a divider at the end of a line, so a gap replaces it.
  const { hasLargeText } = useDisplaySize();
  return (
    <Row wrap align="stretch" gap={hasLargeText ? 'xl' : 'sm'}>
      {totals.map((total, index) => (
        <Fragment key={total.label}>
          {index > 0 && !hasLargeText && <View style={styles.divider} />}
          <Stat {...total} />
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  divider: { width: 1, backgroundColor: colors.outlineVariant },
}));
