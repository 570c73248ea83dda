import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '@/tests/support/render';

import type { DateTimeFieldProps } from '../date-time-field';
import { NativeDateTimeField } from './NativeDateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

/** Opens the platform's picker and returns its options, with the user's two possible answers. */
async function openPicker(props: Pick<DateTimeFieldProps, 'mode' | 'value' | 'minimumDate'>) {
  const onChange = jest.fn();
  renderWithProviders(
    <NativeDateTimeField {...props} label="Start" onChange={onChange}>
      {null}
    </NativeDateTimeField>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  if (!isAndroid) await screen.findByRole('button', { name: 'Done' });
  const options = isAndroid
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
    : jest.mocked(DateTimePicker).mock.lastCall![0];

  function answer(date: Date, isConfirmed: boolean) {
    const type = isAndroid && !isConfirmed ? 'dismissed' : 'set';
    act(() => options.onChange?.({ type } as DateTimePickerEvent, date));
    if (!isAndroid)
      fireEvent.press(screen.getByRole('button', { name: isConfirmed ? 'Done' : 'Close' }));
  }

  return {
    options,
    onChange,
    confirm: (date: Date) => answer(date, true),
    dismiss: (date: Date) => answer(date, false),
  };
}

test('returns the picked day in local time, not in UTC', async () => {
  const { confirm, onChange } = await openPicker({ mode: 'date', value: '2027-01-12' });
  confirm(new Date(2027, 0, 15, 0, 0));
  expect(onChange.mock.calls).toEqual([['2027-01-15']]);
});

test('returns the picked time on the 24-hour clock', async () => {
  const { confirm, onChange } = await openPicker({ mode: 'time', value: '07:00' });
  confirm(new Date(2001, 0, 10, 21, 5));
  expect(onChange.mock.calls).toEqual([['21:05']]);
});

test('keeps the value when the picker is dismissed', async () => {
  const { dismiss, onChange } = await openPicker({ mode: 'date', value: '2027-01-12' });
  dismiss(new Date(2027, 0, 15));
  expect(onChange).not.toHaveBeenCalled();
});

test('opens on the minimum date when the value is earlier', async () => {
  const { options } = await openPicker({
    mode: 'date',
    value: '2027-01-12',
    minimumDate: '2027-02-01',
  });
  expect(options.value).toEqual(new Date(2027, 1, 1));
});

test('starts the week on Monday, as the app’s calendars do', async () => {
  const { options } = await openPicker({ mode: 'date', value: '2027-01-12' });
  expect(options).toMatchObject(isAndroid ? { firstDayOfWeek: 1 } : { locale: 'en-GB' });
});
