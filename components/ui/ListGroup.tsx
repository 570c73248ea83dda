import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/lib/theme';

import { Card } from './Card';

interface ListGroupProps {
  children: ReactNode;
  /** `flush` has no card and reaches the edges of a sheet. */
  variant?: 'card' | 'flush';
}

export function ListGroup({ children, variant = 'card' }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <View key={row.key} style={index > 0 && styles.divided}>
        {row}
      </View>
    ));
  if (variant === 'flush') return <View style={styles.flush}>{rows}</View>;
  return <Card padded={false}>{rows}</Card>;
}

interface ListGroupItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a group in a virtualized list, where rows have no common parent to draw the card. */
export function ListGroupItem({ children, isFirst, isLast }: ListGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  divided: { borderTopWidth: 1, borderColor: colors.outlineVariant },
  flush: { marginHorizontal: -spacing.lg },
  item: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
