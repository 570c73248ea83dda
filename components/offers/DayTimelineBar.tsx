import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { buildDayTimeline } from '@/lib/offers/day-timeline';
import { createStyles, radius } from '@/lib/theme';

interface DayTimelineBarProps {
  start: string;
  end: string;
  isConfirmed: boolean;
}

/** Draws a shift on a 24-hour axis, for a hero card. It repeats the times, so it is not read aloud. */
export function DayTimelineBar({ start, end, isConfirmed }: DayTimelineBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ticks, offset, width } = buildDayTimeline(start, end);
  const [firstTick, middleTick, lastTick] = ticks;
  const tickNames: Record<string, string> = {
    '00:00': t('offers.detail.midnight'),
    '12:00': t('offers.detail.noon'),
  };
  return (
    <Column gap="sm" aria-hidden>
      <View style={styles.track}>
        <View
          style={[
            styles.shift,
            isConfirmed && styles.confirmedShift,
            { left: `${offset * 100}%`, width: `${width * 100}%` },
          ]}
        />
      </View>
      <Row justify="space-between">
        {[firstTick, tickNames[middleTick] ?? middleTick, lastTick].map((label, index) => (
          <Text key={index} variant="caption" color="onBrandMuted" tabular>
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radius.full, backgroundColor: colors.brandTrack },
  shift: { height: '100%', borderRadius: radius.full, backgroundColor: colors.brandAccent },
  confirmedShift: { backgroundColor: colors.brandSuccess },
}));
