import { expect, test } from 'vitest';
import { newJob } from '../src/schemas/job';
import { jobProblems, withoutHidden } from '../src/schemas/job-fields';

const job = {
  category: 'cooking',
  title: 'Cook',
  headcount: 1,
  jobType: 'daily',
  startDate: '2027-02-16',
  days: [2],
  startTime: '22:00',
  endTime: '06:00',
  payAmount: 80000,
  payUnit: 'day',
  cityId: 'noida',
  locality: 'Sector 62',
};

test('text is trimmed, days are put in order, and empty text is null', () => {
  expect(
    newJob.parse({ ...job, title: '  Cook \n helper\u0000 ', days: [3, 2, 3], description: ' ' }),
  ).toMatchObject({
    title: 'Cook helper',
    days: [2, 3],
    description: null,
  });
});

test('lengths count characters', () => {
  expect(newJob.safeParse({ ...job, title: '🍳'.repeat(80) }).success).toBe(true);
});

test.each([
  [{ title: '🍳🍳' }, 'title_length'],
  [{ title: 'a'.repeat(81) }, 'title_length'],
  [{ headcount: 51 }, 'headcount_range'],
  [{ payAmount: 0 }, 'pay_not_positive'],
  [{ payAmount: 10000001 }, 'pay_too_high'],
  [{ startDate: '2027-02-30' }, 'date_invalid'],
  [{ endTime: '24:00' }, 'time_invalid'],
  [{ cityId: 'ncr' }, 'city_required'],
  [{ locality: ' ' }, 'locality_required'],
])('%j is refused as %s', (change, problem) => {
  expect(newJob.safeParse({ ...job, ...change }).error.issues.map((issue) => issue.message)).toEqual([
    problem,
  ]);
});

test.each([
  [{}, {}],
  [{ category: 'other' }, { customRole: 'custom_role_required' }],
  [{ startDate: '2027-02-15' }, { startDate: 'start_in_past' }],
  [{ endDate: '2027-02-15' }, { endDate: 'end_before_start' }],
  [{ endDate: '2027-02-15', jobType: 'permanent' }, {}],
  [{ endDate: '2027-02-17', days: [0, 4] }, { days: 'days_outside_dates' }],
  [{ endTime: '22:00' }, { endTime: 'times_equal' }],
])('between fields, %j gives %j', (change, problems) => {
  expect(jobProblems(newJob.parse({ ...job, ...change }), '2027-02-16')).toEqual(problems);
});

test('a permanent job has no end date and a listed role no custom one', () => {
  const parsed = newJob.parse({ ...job, jobType: 'permanent', endDate: '2027-03-01', customRole: 'Tailor' });
  expect(withoutHidden(parsed)).toMatchObject({ endDate: null, customRole: null });
});
