import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFields } from '@/components/form/DateRangeFields';
import { Button } from '@/components/ui/Button';
import { FilterChip } from '@/components/ui/FilterChip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useForm } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-format';
import { getDeviceDate } from '@/lib/format/wall-clock';
import {
  type DatePreset,
  datePresets,
  type DateRange,
  resolveDatePreset,
} from '@/lib/offers/date-presets';
import { useFeedFiltersStore } from '@/lib/stores/feed-filters-store';
import { dateRangeSchema } from '@/lib/validation/date-range';

export function DateFilterChip(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { filters, updateFilters } = useFeedFiltersStore();
  const [openSheet, setOpenSheet] = useState<'presets' | 'range'>();
  const today = getDeviceDate();
  const { dates } = filters;
  const form = useForm({
    schema: dateRangeSchema,
    initialValues: { from: today, to: today },
    onSubmit: async (range) => {
      updateFilters({ dates: range });
      setOpenSheet(undefined);
    },
  });

  function formatRange({ from, to }: DateRange): string {
    if (from === to) return formatDate(from);
    return `${formatDate(from, 'dayMonth')} – ${formatDate(to, 'dayMonth')}`;
  }

  function getLabel(): string {
    if (dates === undefined) return t('offers.filters.dates');
    return typeof dates === 'string' ? t(`offers.filters.presets.${dates}`) : formatRange(dates);
  }

  function selectOption(option: DatePreset | 'custom'): void {
    if (option !== 'custom') return updateFilters({ dates: option });
    form.reset(typeof dates === 'object' ? dates : { from: today, to: today });
    setOpenSheet('range');
  }

  return (
    <>
      <FilterChip
        hasOptions
        label={getLabel()}
        selected={dates !== undefined}
        onPress={() => setOpenSheet('presets')}
        onClear={() => updateFilters({ dates: undefined })}
      />
      <OptionSheet<DatePreset | 'custom'>
        visible={openSheet === 'presets'}
        onClose={() => setOpenSheet(undefined)}
        title={t('offers.filters.dates')}
        options={[
          ...datePresets.map((preset) => ({
            value: preset,
            label: t(`offers.filters.presets.${preset}`),
            subtitle: formatRange(resolveDatePreset(preset, today)),
          })),
          { value: 'custom', label: t('offers.filters.customDates') },
        ]}
        value={typeof dates === 'object' ? 'custom' : (dates ?? null)}
        onSelect={selectOption}
      />
      <Sheet
        visible={openSheet === 'range'}
        onClose={() => setOpenSheet(undefined)}
        title={t('offers.filters.customDates')}
        footer={<Button label={t('offers.filters.show')} onPress={form.submit} />}
      >
        <DateRangeFields form={form} minimumDate={today} />
      </Sheet>
    </>
  );
}
