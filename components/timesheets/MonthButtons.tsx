import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { addMonthsToMonth, getWallMonth } from '@/lib/format/months';
import { getDeviceDate } from '@/lib/format/wall-clock';

interface MonthButtonsProps {
  month: string;
  onChange: (month: string) => void;
}

/** Stops at the current month, since a timesheet exists only once its shift has ended. */
export function MonthButtons({ month, onChange }: MonthButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('schedule.previousMonth')}
        onPress={() => onChange(addMonthsToMonth(month, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('schedule.nextMonth')}
        disabled={month >= getWallMonth(getDeviceDate())}
        onPress={() => onChange(addMonthsToMonth(month, 1))}
      />
    </>
  );
}
