import fc from 'fast-check';
import { expect, test } from 'vitest';
import { whatsAppLink, withContact } from '../src/contact';
import { jobShape } from '../src/schemas/job-fields';

test('the WhatsApp link has digits only and carries the text whole', () => {
  expect(whatsAppLink('+919876543210', 'Cook & helper #2')).toBe(
    'https://wa.me/919876543210?text=Cook%20%26%20helper%20%232',
  );
});

test('any title, in any script, survives the link', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary', minLength: 3, maxLength: 40 }),
    fc.string({ unit: 'grapheme', minLength: 3, maxLength: 20 }),
    fc.string({ unit: fc.constantFrom(...'&#%+=?/ रसोइयाக்\u200d👩', '\ud83d'), minLength: 3, maxLength: 20 }),
  );
  fc.assert(
    fc.property(typed, (text) => {
      const { data: title } = jobShape.title.safeParse(text);
      fc.pre(title !== undefined);
      const { searchParams, hash } = new URL(whatsAppLink('+919876543210', `“${title}”`));
      expect([[...searchParams], hash]).toEqual([[['text', `“${title}”`]], '']);
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test('a record corrects its earlier self, and one without an outcome clears none', () => {
  const old = { id: 'a', channel: 'call', at: '2027-01-06T05:00:00Z', outcome: 'no_answer' } as const;
  const recent = { id: 'b', channel: 'whatsapp', at: '2027-01-06T06:00:00Z', outcome: null } as const;
  expect(withContact([recent, old], { ...old, outcome: null })).toEqual([recent, old]);
  expect(withContact([recent, old], { ...old, outcome: 'interested' })).toEqual([
    recent,
    { ...old, outcome: 'interested' },
  ]);
});
