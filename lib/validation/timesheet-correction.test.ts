import { timesheetCorrectionSchema } from './timesheet-correction';

function parseBreak(breakMinutes: string) {
  return timesheetCorrectionSchema.safeParse({
    startTime: '07:00',
    endTime: '15:00',
    breakMinutes,
  });
}

test.each([
  [' 30 ', 30],
  ['', 0],
])('reads the break %j as %i minutes', (text, expectedMinutes) => {
  expect(parseBreak(text).data?.breakMinutes).toBe(expectedMinutes);
});

test.each(['0,5', '-10', '1h'])(
  'refuses the break %j with a message that names the unit',
  (text) => {
    expect(parseBreak(text).error?.issues[0]?.message).toBe('timesheets.correction.wholeMinutes');
  },
);
