import { expect, test } from 'vitest';
import { listedRoleFor, skillsSearchedBy } from '../src/role-search';

test.each([
  ['maid', 'cleaning'],
  ['House Maid', 'cleaning'],
  ['chowkidar', 'security_guard'],
  ['loaders', 'warehouse'],
  ['rasoiya', 'cooking'],
  ['रसोइया चाहिए', 'cooking'],
  ['खाना बनाने वाली', 'cooking'],
  ['मजदूर', 'construction'],
  ['tailor', undefined],
  ['other', undefined],
  ['', undefined],
])('the role %s is %s', (typed, role) => {
  expect(listedRoleFor(typed)).toBe(role);
});

test.each([
  [' COOK ', ['cooking']],
  ['guard', ['security_guard']],
  ['सफाई', ['cleaning']],
  ['ravi', []],
  ['%', []],
])('a search for %s means %j', (query, skills) => {
  expect(skillsSearchedBy(query)).toEqual(skills);
});
