import metadata from 'libphonenumber-js/metadata.mobile.json' with { type: 'json' };
import { expect, test } from 'vitest';
import india from '../src/data/india-mobile-metadata.json';
import { formatMobile, readMobile } from '../src/phone';
import { readCode } from '../src/sign-in-code';

test.each([
  '+91 98765 43210',
  '09876543210',
  '919876543210',
  '९८७६५४३२१०',
  '৯৮৭৬৫৪৩২১০',
  '(+91) 98765-43210',
  '0091 9876543210',
  '+91 098765 43210',
  '\u202a+91 98765\u00a043210\u202c',
])('%s is +919876543210', (typed) => {
  expect(readMobile(typed)).toEqual({ value: '+919876543210' });
});

test('a number that starts with 91 keeps those digits', () => {
  expect(readMobile('9198765432')).toEqual({ value: '+919198765432' });
});

test.each([
  ['', 'phone_required'],
  ['1234567890', 'phone_not_mobile'],
  ['+910000012345', 'phone_not_mobile'],
  ['+9112345678', 'phone_length'],
  ['+9198765432', 'phone_length'],
  ['98765432101', 'phone_length'],
  ['+14155552671', 'phone_not_indian'],
  ['98765x3210', 'phone_characters'],
])('%s is refused as %s', (typed, problem) => {
  expect(readMobile(typed)).toEqual({ problem });
});

test('a number is shown in two groups of five', () => {
  expect(formatMobile('+919876543210')).toBe('+91 98765 43210');
});

test("the bundled ranges are the installed library's ranges for India", () => {
  expect([india.version, india.countries.IN]).toEqual([metadata.version, metadata.countries.IN]);
});

test('a code keeps its leading zero in any script', () => {
  expect(['047593', '047 593', '०४७५९३'].map(readCode)).toEqual(Array(3).fill({ value: '047593' }));
  expect(readCode('47593')).toEqual({ problem: 'code_format' });
});
