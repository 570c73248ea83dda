import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/lib/theme';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeroCardProps {
  eyebrow?: string;
  /** Shown at the end of the eyebrow's line. */
  accessory?: ReactNode;
  title?: string;
  /** `display` and `time` have tabular figures, which also widen the hyphens of a name. */
  titleVariant?: 'display' | 'title' | 'titleSmall' | 'time';
  subtitle?: string;
  children?: ReactNode;
  onPress?: () => void;
}

export function HeroCard({
  eyebrow,
  accessory,
  title,
  titleVariant = 'title',
  subtitle,
  children,
  onPress,
}: HeroCardProps): ReactElement {
  const styles = useStyles();
  const content = (
    <Column fill>
      {(!!eyebrow || !!title) && (
        <Column gap="xs">
          {!!eyebrow && (
            <Row justify="space-between" wrap>
              <Text variant="eyebrow" color="onBrandMuted">
                {eyebrow}
              </Text>
              {accessory}
            </Row>
          )}
          {!!title && (
            <Text variant={titleVariant} color="onBrand" tabular={titleVariant === 'display'}>
              {title}
            </Text>
          )}
          {!!subtitle && <Text color="onBrandMuted">{subtitle}</Text>}
        </Column>
      )}
      {children}
    </Column>
  );

  if (!onPress) return <View style={styles.card}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.card}>
      {content}
      <Icon icon={ChevronRight} color="onBrand" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.brand,
  },
}));
