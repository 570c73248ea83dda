import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { getDeviceDate, getDeviceTime, parseWallDate } from '@/lib/format/wall-clock';
import { useTheme } from '@/lib/theme';

import type { DateTimeFieldProps } from '../date-time-field';

/** A day without a daylight-saving change, on which every wall-clock time exists. */
const TIME_REFERENCE_DATE = '2001-01-10';
const DEFAULT_TIME = '08:00';
const MONDAY = 1;

function getInitialDate({ mode, value, minimumDate, maximumDate }: DateTimeFieldProps): Date {
  if (mode === 'time') return parseISO(`${TIME_REFERENCE_DATE}T${value || DEFAULT_TIME}`);
  const date = value || getDeviceDate();
  if (minimumDate && date < minimumDate) return parseWallDate(minimumDate);
  if (maximumDate && date > maximumDate) return parseWallDate(maximumDate);
  return parseWallDate(date);
}

export function NativeDateTimeField(props: DateTimeFieldProps): ReactElement {
  const { mode, label, valueText, onChange, minimumDate, maximumDate, disabled, children } = props;
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftDate, setDraftDate] = useState(() => getInitialDate(props));
  const limits = {
    minimumDate: minimumDate ? parseWallDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseWallDate(maximumDate) : undefined,
  };

  function commitDate(date: Date): void {
    onChange(mode === 'date' ? getDeviceDate(date) : getDeviceTime(date));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...limits,
        mode,
        value: getInitialDate(props),
        is24Hour: true,
        firstDayOfWeek: MONDAY,
        onChange: (event, date) => {
          if (event.type === 'set' && date) commitDate(date);
        },
      });
      return;
    }
    setDraftDate(getInitialDate(props));
    setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={valueText ? `${label}, ${valueText}` : label}
        disabled={disabled}
        onPress={openPicker}
        style={styles.trigger}
      >
        {children}
      </Touchable>
      <Sheet
        visible={isSheetOpen}
        title={label}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            label={t('common.done')}
            onPress={() => {
              commitDate(draftDate);
              setIsSheetOpen(false);
            }}
          />
        }
      >
        <DateTimePicker
          {...limits}
          mode={mode}
          value={draftDate}
          display={mode === 'date' ? 'inline' : 'spinner'}
          // Both locales have the 24-hour clock and the Monday-first week that the app uses.
          locale={i18n.language === 'fr' ? 'fr-FR' : 'en-GB'}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={colors.accent}
          onChange={(_event, date) => date && setDraftDate(date)}
          style={styles.picker}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ trigger: { flex: 1 }, picker: { alignSelf: 'center' } });
