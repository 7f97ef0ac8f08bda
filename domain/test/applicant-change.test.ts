import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applicantsAfter, countsAfter, jobAfter } from '../src/applicant-change';
import { applicantsIn, countByFilter } from '../src/applicant-view';
import { payGap } from '../src/pay';
import { DECISIONS } from '../src/status';

const applicant = (id, { worker = {}, ...overrides } = {}) => ({
  id,
  workerId: id,
  source: 'applied',
  status: 'applied',
  previousStatus: null,
  matchScore: 60,
  wasMatch: false,
  seenByEmployer: true,
  appliedAt: '2027-01-06T05:00:00.000Z',
  lastContact: null,
  lastOutcome: null,
  ...overrides,
  worker: {
    name: id,
    locality: '',
    skills: [],
    languages: [],
    videoUrl: null,
    expectedPay: 700_00,
    expectedPayUnit: 'day',
    experienceYears: 1,
    ...worker,
  },
});

const people = [
  applicant('a', { matchScore: 80, worker: { name: 'Ravi O’Brien', experienceYears: 4 } }),
  applicant('b', { matchScore: 79, seenByEmployer: false, worker: { skills: ['cooking'], videoUrl: 'v' } }),
  applicant('c', { source: 'invited', worker: { expectedPay: 15_000_00, expectedPayUnit: 'month' } }),
  applicant('d', { wasMatch: true, appliedAt: '2027-01-06T06:00:00.000Z', worker: { languages: ['Tamil'] } }),
  applicant('e', { status: 'withdrawn', matchScore: 100, seenByEmployer: false, wasMatch: true }),
];

test.each([
  [{}, 'abdce'],
  [{ filter: 'new' }, 'b'],
  [{ filter: 'strong' }, 'a'],
  [{ filter: 'recommended' }, 'dc'],
  [{ sort: 'newest' }, 'dcbae'],
  [{ sort: 'pay' }, 'cdbae'],
  [{ sort: 'experience' }, 'adcbe'],
  [{ q: " O'BRIEN " }, 'a'],
  [{ q: 'रसोइया' }, 'b'],
  [{ q: '%' }, ''],
  [{ video: true }, 'b'],
  [{ language: 'Tamil' }, 'd'],
  [{ status: 'applied', video: false }, 'adc'],
])('the view %j holds %s', (view, ids) => {
  expect(
    applicantsIn({ filter: 'all', sort: 'best', ...view }, people)
      .map(({ id }) => id)
      .join(''),
  ).toBe(ids);
});

test('counts with changes laid over them equal a fresh count', () => {
  const contact = { id: 'x', channel: 'call', at: '2027-01-06T07:00:00Z', outcome: 'call_back' };
  const change = fc.record({
    workerId: fc.constantFrom(...'abcdez'),
    kind: fc.constantFrom('seen', 'decision', 'contact'),
    to: fc.constantFrom(...DECISIONS),
    contact: fc.constant(contact),
    lastOutcome: fc.constant('call_back'),
  });
  const narrowing = fc.constantFrom(
    {},
    { status: 'hired' },
    { status: 'applied' },
    { contact: 'none' },
    { contact: 'call_back' },
  );
  fc.assert(
    fc.property(fc.array(change), narrowing, (changes, narrow) => {
      expect(countsAfter(countByFilter(people, narrow), narrow, people, changes)).toEqual(
        countByFilter(applicantsAfter(people, changes), narrow),
      );
    }),
    { seed: 4 },
  );
});

test('a job counts its own hires and undone hires, and who was seen', () => {
  const changes = [
    { jobId: 'j', kind: 'seen' },
    { jobId: 'j', kind: 'decision', from: 'applied', to: 'hired' },
    { jobId: 'j', kind: 'decision', from: 'shortlisted', to: 'hired' },
    { jobId: 'j', kind: 'decision', from: 'hired', to: 'shortlisted' },
    { jobId: 'other', kind: 'decision', from: 'applied', to: 'hired' },
  ];
  expect(jobAfter({ id: 'j', hiredCount: 1, newApplicantCount: 3 }, changes)).toEqual({
    id: 'j',
    hiredCount: 2,
    newApplicantCount: 2,
  });
});

test('the pay gap agrees with the score about who asks more', () => {
  expect(payGap(900_00, 'day', 800_00, 'day')).toBe(100_00);
  expect(payGap(20_801_00, 'month', 800_00, 'day')).toBe(1_00);
  expect(payGap(16_260_00, 'month', 625_50, 'day')).toBe(0);
});
