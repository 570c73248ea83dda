import { dateRangeSchema, unavailableRangeSchema } from './date-range';

test('refuses a range that ends before it starts', () => {
  const { error } = dateRangeSchema.safeParse({ from: '2027-01-15', to: '2027-01-14' });

  expect(error?.issues).toMatchObject([{ path: ['to'], message: 'end_before_start' }]);
});

test('accepts 366 unavailable days', () => {
  expect(unavailableRangeSchema.safeParse({ from: '2027-01-01', to: '2028-01-01' }).success).toBe(
    true,
  );
});

test('refuses 367 unavailable days', () => {
  expect(unavailableRangeSchema.safeParse({ from: '2027-01-01', to: '2028-01-02' }).success).toBe(
    false,
  );
});
