import { expect, test } from 'vitest';
import { fitOf, reachOf } from '../src/match-score';

const job = { category: 'cooking', cityId: 'noida', payAmount: 80000, payUnit: 'day' };
const cook = {
  skills: ['cooking'],
  cityId: 'noida',
  lat: 28.58,
  lng: 77.33,
  expectedPay: 80000,
  expectedPayUnit: 'day',
};
const north = (km) => ({ cityId: 'ghaziabad', lat: 28.58 + km / 111.19508 });

test.each([
  ['everything fits', {}, 100],
  ['the same ask by the hour', { expectedPay: 10000, expectedPayUnit: 'hour' }, 100],
  ['one paisa a month more', { expectedPay: 2080001, expectedPayUnit: 'month' }, 85],
  ['another skill', { skills: ['driver'] }, 40],
  ['another city, just inside 15 km', north(14.999), 85],
  ['another city, just outside 15 km', north(15.001), 75],
  ['the same city, 40 km out', { lat: 28.94 }, 100],
])('%s', (_, change, score) => {
  const worker = { ...cook, ...change };
  expect(fitOf(job, worker, reachOf('noida', worker).near).score).toBe(score);
});

test('the reasons add up to the score', () => {
  expect(fitOf(job, { ...cook, cityId: 'delhi', expectedPay: 90000 }, true)).toEqual({
    score: 70,
    reasons: { skill: 60, place: 10, pay: 0 },
  });
});
