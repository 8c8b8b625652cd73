import { applyPreset, buildProfileSchema, toFormValues, toProfile } from './profileForm';

const today = '2027-03-01';
const values = {
  targetTier: 'top',
  track: 'academic',
  specialSubject: 'cs-408',
  papers: [
    { subject: 'maths', variant: 'maths-1', level: 2 },
    { subject: 'cs-408', level: 4 },
  ],
  examDate: '2027-12-18',
  hoursPerDay: 6,
};

test.each([
  ['2027-02-28', ['examDatePast']],
  ['2027-03-01', ['examDatePast']],
  ['2027-03-02', []],
  ['2030-03-01', []],
  ['2030-03-02', ['examDateTooFar']],
  ['', ['examDateInvalid']],
])('the exam date "%s" has the errors %j', (examDate, expected) => {
  const { error } = buildProfileSchema(today).safeParse({ ...values, examDate });

  expect(error?.issues.map((issue) => issue.message) ?? []).toEqual(expected);
});

test('toFormValues inverts toProfile', () => {
  const subjects = [{ code: 'politics' }, { code: 'maths' }, { code: 'cs-408' }];

  expect(toFormValues(toProfile(values, 'Asia/Shanghai'), subjects)).toEqual(values);
});

test('applyPreset keeps the levels that are already set', () => {
  const preset = { papers: [{ subject: 'politics' }, { subject: 'maths', variant: 'maths-2' }] };

  expect(applyPreset(preset, values.papers)).toEqual([
    { subject: 'politics', level: 3 },
    { subject: 'maths', variant: 'maths-2', level: 2 },
  ]);
});
