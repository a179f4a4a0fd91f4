import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createFileName } from './file-name';

test.each([
  ['HVAC – Plant B – 2027-01-08 09:15', 'HVAC – Plant B – 2027-01-08 09-15.pdf'],
  ['압축기실 São Paulo', '압축기실 São Paulo.pdf'],
  ['Sa\u0303o', 'São.pdf'],
  ['Fan #2 at 50% [east]?', 'Fan -2 at 50- -east--.pdf'],
  ['../../etc/hosts', 'etc-hosts.pdf'],
  ['Line 1\r\n\tLine 2. ', 'Line 1 Line 2.pdf'],
  ['photo\u202Egpj', 'photo gpj.pdf'],
  ['CON', 'CON_.pdf'],
  ['Conveyor', 'Conveyor.pdf'],
  [' ./? ', 'Decimark.pdf'],
])('converts %j to %j', (name, expected) => {
  expect(createFileName(name, '.pdf')).toBe(expected);
});

test('truncates between whole characters and keeps the suffix', () => {
  expect(createFileName('👩‍🔧'.repeat(80), ' - events.csv')).toBe(`${'👩‍🔧'.repeat(22)} - events.csv`);
});

test('gives one URI-safe path segment of at most 255 bytes for any text', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 2 }),
    fc.constantFrom(...'/%#?. 한', '\uD800'),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (name) => {
      const fileName = createFileName(name, '.csv');
      expect(fileName).toMatch(/^[^.][^/\\%#?]*\.csv$/);
      expect(() => encodeURIComponent(fileName)).not.toThrow();
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
    }),
  );
});
