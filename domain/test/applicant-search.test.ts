import { expect, test } from 'vitest';
import { fitsTerm, searchTerms } from '../src/applicant-search';

const workers = [
  { name: 'Yusuf Mishra', locality: 'Andheri East', cityId: 'mumbai', skills: ['helper'] },
  { name: 'Ravi Kumar', locality: 'Sector 16', cityId: 'greater-noida', skills: ['delivery'] },
  { name: 'Ravi Mishra', locality: 'Sector-6', cityId: 'lucknow', skills: ['helper', 'driver'] },
  { name: 'Asha Rani', locality: 'Saket', cityId: 'delhi', skills: ['cooking'] },
];

test.each([
  ['mishra yusuf', ['Yusuf Mishra']],
  ['Andheri, helper', ['Yusuf Mishra']],
  ['ravi lucknow', ['Ravi Mishra']],
  ['लखनऊ', ['Ravi Mishra']],
  ['greater noida', ['Ravi Kumar']],
  ['Sector 16, Greater Noida', ['Ravi Kumar']],
  ['sector - 6', ['Ravi Mishra']],
  ['delivery boy', ['Ravi Kumar']],
  ['karol bagh', []],
  ['yusuf driver', []],
  [', ,', []],
])('a search for %j finds %j', (query, names) => {
  const found = workers.filter((worker) => searchTerms(query).every((term) => fitsTerm(worker, term)));
  expect(found.map(({ name }) => name)).toEqual(names);
});
