import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { countDaysBetween, formatTimeRange } from '@/lib/format/wall-clock';

interface TimeRangeProps {
  start: string;
  end: string;
  variant?: 'time' | 'title' | 'subheading';
  onBrand?: boolean;
}

/** "21:00 – 07:00 +1": the suffix marks an end on the next day. */
export function TimeRange({ start, end, variant = 'time', onBrand }: TimeRangeProps): ReactElement {
  const dayCount = countDaysBetween(start, end);
  return (
    <Text variant={variant} color={onBrand ? 'onBrand' : 'onSurface'} tabular>
      {formatTimeRange(start, end)}
      {dayCount > 0 && (
        <Text
          variant="caption"
          weight="semibold"
          color={onBrand ? 'onBrandMuted' : 'onSurfaceMuted'}
        >
          {` +${dayCount}`}
        </Text>
      )}
    </Text>
  );
}
