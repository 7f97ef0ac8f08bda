import { afterEach, expect, test, vi } from 'vitest';
import { todayInIndia } from '../src/calendar';
import {
  blankForm,
  formOf,
  formToPostAgain,
  withHours,
  withJobType,
  withRole,
  withStartDate,
  withTitle,
} from '../src/job-form';
import { likelierUnit, payPerShift, shareMet, usualAsks } from '../src/pay-advice';
import { readJobForm } from '../src/schemas/job-form';

const MONDAY = '2027-02-15';
const blank = blankForm(MONDAY, 'noida');
const filled = { ...withRole(blank, 'cooking', 'en'), payAmount: '₹ ८००', locality: ' Sector 62 ' };
const read = (form) => readJobForm(form, MONDAY);

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

test.each(['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  '02:06 on the 16th in India is the 16th in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    vi.setSystemTime('2027-02-16T02:06:00+05:30');
    expect(todayInIndia()).toBe('2027-02-16');
    expect(blankForm(todayInIndia(), 'noida').startDate).toBe('2027-02-17');
  },
);

test('a role, the pay and the locality make a whole job, and pay is never guessed', () => {
  expect(read(filled).fields).toMatchObject({
    title: 'Cook',
    startDate: '2027-02-16',
    days: [1, 2, 3, 4, 5, 6],
    payAmount: 80000,
    payUnit: 'day',
    locality: 'Sector 62',
  });
  expect(read({ ...filled, payAmount: blank.payAmount }).problems).toEqual({ payAmount: 'pay_required' });
});

test.each([
  ['५', 5],
  [' 50 ', 50],
  ['51', undefined],
  ['2.5', undefined],
  ['', undefined],
])('a headcount of "%s" is %s', (headcount, count) => {
  expect(read({ ...filled, headcount }).fields?.headcount).toBe(count);
});

test('a role replaces a suggested title but not a typed one', () => {
  expect(withRole(filled, 'driver', 'en').title).toBe('Driver');
  expect(withRole(withTitle(filled, 'Tandoor cook'), 'driver', 'en').title).toBe('Tandoor cook');
});

test('a job type brings its defaults, except over chosen hours or under typed pay', () => {
  expect(withJobType(blank, 'part_time')).toMatchObject({ startTime: '07:00', payUnit: 'hour' });
  expect(withJobType(withHours(filled, { startTime: '10:00' }), 'part_time')).toMatchObject({
    startTime: '10:00',
    payUnit: 'day',
  });
  expect(withJobType({ ...blank, endDate: '2027-03-01' }, 'permanent')).toMatchObject({
    endDate: null,
    payUnit: 'month',
  });
});

test('a job of one day moves as a whole, even to a Sunday', () => {
  const form = withStartDate({ ...filled, endDate: filled.startDate }, '2027-02-21');
  expect(read(form).fields).toMatchObject({ endDate: '2027-02-21', days: [0] });
});

test('a job reads back unchanged, and is posted again for as long from its next working day', () => {
  const job = read({ ...filled, endDate: '2027-02-20', payAmount: '1,625.50' }).fields;
  expect(read(formOf(job)).fields).toEqual(job);
  expect(formToPostAgain(job, '2027-03-06')).toMatchObject({
    startDate: '2027-03-08',
    endDate: '2027-03-12',
  });
});

test("tomorrow's one-day job is posted again for the day after", () => {
  const job = read({ ...filled, endDate: filled.startDate }).fields;
  expect(formToPostAgain(job, MONDAY)).toMatchObject({ startDate: '2027-02-17', endDate: '2027-02-17' });
});

test('pay comes to a shift in each unit, over midnight too', () => {
  const night = { startTime: '22:00', endTime: '05:30', days: [1, 2, 3, 4, 5, 6] };
  expect([
    payPerShift(100_00, 'hour', night),
    payPerShift(800_00, 'day', night),
    payPerShift(13000_00, 'month', night),
  ]).toEqual([750_00, 800_00, 500_00]);
});

test('only an unlikely unit is queried', () => {
  expect([
    likelierUnit(15000_00, 'hour'),
    likelierUnit(800_00, 'month'),
    likelierUnit(800_00, 'day'),
  ]).toEqual(['month', 'day', null]);
});

test('guidance is the middle half and the share met, from 10 workers', () => {
  const asks = { workers: 100, percentiles: Array.from({ length: 100 }, (_, n) => (n + 1) * 10_00 * 26) };
  expect(usualAsks(asks, 'day')).toEqual({ low: 250_00, high: 750_00 });
  expect(shareMet(asks, 100_00, 'hour')).toBe(80);
  expect(usualAsks({ ...asks, workers: 9 }, 'day')).toBeNull();
});
