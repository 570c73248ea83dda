import { getIssueMessages } from './issue-messages';
import { profileSchema } from './profile';

const values = {
  firstName: 'Zoé',
  lastName: '山田',
  profession: 'nurse',
  professionOther: '',
  phone: '06 12 34 56 78',
  licenceNumber: '10101010101',
};

function getInvalidFields(changes: Partial<typeof values>) {
  return Object.keys(getIssueMessages(profileSchema, { ...values, ...changes }));
}

test.each(['06.12.34.56.78', '+33 (0)6-12-34-56-78', '06\u202f12\u202f34\u202f56\u202f78'])(
  'accepts the phone number %s',
  (phone) => expect(getInvalidFields({ phone })).toEqual([]),
);

test.each([
  { phone: '0612' },
  { phone: 'call 0612345678' },
  { firstName: '  ' },
  { lastName: 'a'.repeat(101) },
])('refuses %j', (changes) => expect(getInvalidFields(changes)).toEqual(Object.keys(changes)));

test('requires the free text for another profession', () => {
  expect(getInvalidFields({ profession: 'other' })).toEqual(['professionOther']);
});

test('drops the free text for a listed profession', () => {
  expect(
    profileSchema.parse({ ...values, professionOther: 'Midwife' }).professionOther,
  ).toBeUndefined();
});
