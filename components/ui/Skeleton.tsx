import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, sizes, spacing, useTheme } from '@/lib/theme';

import { Card } from './Card';
import { ListGroup } from './ListGroup';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = 6,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.outlineVariant }} />;
}

/** Pulses its blocks and presents them to screen readers as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const pulse = useSharedValue(1);
  useEffect(() => {
    pulse.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [pulse]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulse.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <Column>{children}</Column>
    </Animated.View>
  );
}

function PlaceholderRows({ count }: { count: number }): ReactElement {
  return (
    <ListGroup>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={36} height={36} borderRadius={radius.sm} />
          <Column gap="sm" fill>
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="35%" height={10} />
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}

export function RowsSkeleton({ count = 4 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      <PlaceholderRows count={count} />
    </Skeleton>
  );
}

export function CardsSkeleton({ count = 4 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width={120} height={12} />
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} tone="neutral">
          <SkeletonBlock width="48%" height={22} />
          <SkeletonBlock width="64%" />
          <Row>
            <SkeletonBlock width={88} height={22} borderRadius={radius.full} />
            <SkeletonBlock width={56} height={22} borderRadius={radius.full} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={120} borderRadius={radius.hero} />
      <PlaceholderRows count={4} />
    </Skeleton>
  );
}

export function FormSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        {Array.from({ length: 4 }, (_, index) => (
          <Column key={index} gap="sm">
            <SkeletonBlock width={96} height={12} />
            <SkeletonBlock height={sizes.control} borderRadius={radius.control} />
          </Column>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ row: { height: sizes.listRow, paddingHorizontal: spacing.lg } });
