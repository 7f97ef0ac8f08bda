import { expect, test } from 'vitest';
import { canMoveJob, decide, JOB_STATUSES } from '../src/status';

test('a job has four moves', () => {
  const moves = JOB_STATUSES.flatMap((from) =>
    JOB_STATUSES.filter((to) => canMoveJob(from, to)).map((to) => `${from}>${to}`),
  );
  expect(moves).toEqual(['draft>active', 'active>filled', 'active>closed', 'closed>active']);
});

const after = (...moves) =>
  moves.reduce((standing, to) => standing && decide(standing, to), {
    status: 'applied',
    previousStatus: null,
  })?.status;

test.each([
  [['shortlisted', 'hired'], 'hired'],
  [['shortlisted', 'rejected', 'shortlisted', 'applied'], 'applied'],
  [['hired', 'hired', 'applied'], 'applied'],
  [['rejected', 'hired'], undefined],
  [['hired', 'shortlisted'], undefined],
  [['shortlisted', 'hired', 'applied'], undefined],
])('%j ends as %s', (moves, status) => {
  expect(after(...moves)).toBe(status);
});

test.each(['invited', 'withdrawn'])('an employer cannot decide on someone %s', (status) => {
  expect(decide({ status, previousStatus: null }, 'hired')).toBeNull();
  expect(decide({ status, previousStatus: 'applied' }, 'applied')).toBeNull();
});
