import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatTokens, tokenize } from '../../src/modules/catalog/search/tokenize';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 500 };

const describeTokens = (text) =>
  tokenize(text).map((token) =>
    token.kind === 'word'
      ? token.term
      : `${token.series ?? ''}${token.value * (token.unit?.factor ?? 1)}${token.unit?.base ?? ''}`,
  );

const size = fc.integer({ min: 1, max: 9999 }).map((hundredths) => hundredths / 100);
const word = fc.constantFrom('End', 'mills', 'Gloves', 'पाना', 'carbide', 'workbenches');
const measure = fc
  .tuple(size, fc.constantFrom('mm', ' mm', ' kg', 'W', ' inch', '"', ' flute'))
  .map((parts) => parts.join(''));
const phrase = fc
  .array(fc.oneof(word, measure, fc.constantFrom('M8x25', 'ER32', '100 × 6 mm')), { maxLength: 8 })
  .map((parts) => parts.join(' '));

test.each([
  ['End Mills 10mm', ['end', 'mill', '10mm']],
  ['M8x25', ['m8', '25']],
  ['Disc 100 × 1.2 mm', ['disc', '100mm', '1.2mm']],
  ['48mm*25m', ['48mm', '25000mm']],
  ['4½" disc', ['4.5inch', 'disc']],
  ['1-1/2 inch', ['1.5inch']],
  ['Grit 60', ['60grit']],
  ['DCLNR 2525 M12', ['dclnr', '2525', 'm12']],
  ['Size 9 (L)', ['size', '9', 'l']],
  ['1,200 W', ['1200w']],
  ['Ø.5mm', ['0.5mm']],
  ['5 Shelves', ['5shelf']],
  ['पाना १३ मिमी', ['पाना', '13mm']],
])('reads %s', (text, expectedTokens) => {
  expect(describeTokens(text)).toEqual(expectedTokens);
});

test('reads a size in the same way whatever separates it from its unit', () => {
  fc.assert(
    fc.property(size, fc.constantFrom('', ' ', '-', '\u00A0', '  '), (value, separator) => {
      expect(describeTokens(`drill ${value}${separator}MM`)).toEqual(['drill', `${value}mm`]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('ignores case', () => {
  fc.assert(
    fc.property(phrase, (text) => {
      expect(tokenize(text.toUpperCase())).toEqual(tokenize(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads formatted tokens as the same tokens', () => {
  fc.assert(
    fc.property(phrase, (text) => {
      expect(tokenize(formatTokens(tokenize(text)))).toEqual(tokenize(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('yields only non-empty words and finite numbers for any text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9mx/.,"½ -]*$/)), (text) =>
      tokenize(text).every((token) =>
        token.kind === 'word' ? /^[\p{L}\p{M}]+$/u.test(token.term) : Number.isFinite(token.value),
      ),
    ),
    PROPERTY_OPTIONS,
  );
});
