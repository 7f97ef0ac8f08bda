// Imported by the app's tests too, so it imports nothing.

const HOUR_MS = 3_600_000;

/** The day in India, so many days from now. */
export const inDays = (days: number) =>
  new Date(Date.now() + (days * 24 + 5.5) * HOUR_MS).toISOString().slice(0, 10);

export const sampleProfile = { name: 'Sample Restaurant', type: 'business', city: 'noida' };

export const sampleJob = (overrides: object = {}) => ({
  category: 'cooking',
  title: 'Cook',
  headcount: 2,
  jobType: 'daily',
  startDate: inDays(1),
  days: [0, 1, 2, 3, 4, 5, 6],
  startTime: '09:00',
  endTime: '17:00',
  payAmount: 800_00,
  payUnit: 'day',
  cityId: 'noida',
  locality: 'Sector 62',
  ...overrides,
});

let phones = 0;

/** A valid number that this process has not given out before. Nothing is ever sent to it. */
export const nextPhone = (prefix = '98') => `+91${prefix}${String(++phones).padStart(8, '0')}`;

/** Scores 100 on `sampleJob`. */
export const sampleProfileOfWorker = (overrides: object = {}) => ({
  name: 'Ravi Kumar',
  phone: nextPhone('97'),
  cityId: 'noida',
  locality: 'Sector 18',
  lat: 28.58,
  lng: 77.33,
  skills: ['cooking'],
  experienceYears: 3,
  expectedPay: 700_00,
  expectedPayUnit: 'day',
  languages: ['Hindi'],
  videoUrl: null as string | null,
  videoDurationSec: null as number | null,
  active: true,
  ...overrides,
});
