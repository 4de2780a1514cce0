import { MAX_QUANTITY, splitPastedList } from '@dhuri/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseList } from '../../src/modules/catalog/list/parse-list';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 1000 };

const parseText = (text) => parseList(splitPastedList(text));

const marker = fc.constantFrom('', '1) ', '12. ', '- ', '• ', '(3) ', 'b) ');
const qty = fc.integer({ min: 1, max: 9999 });
const size = fc.integer({ min: 1, max: 999 });
const description = fc
  .tuple(size, size)
  .chain(([first, second]) =>
    fc.constantFrom(
      `end mill ${first}mm`,
      `${first} mm drill`,
      `disc ${first} x ${second}`,
      `disc ${first}x${second} mm`,
      `tap M${first}x${second}`,
      `gloves size ${first}`,
      `KAEM-${first}`,
      `${first} kg extinguisher`,
      `flap disc ${first} mm, ${second} grit`,
      `spanner ${first}`,
    ),
  );

test('reads a stated quantity wherever it stands, and leaves the description whole', () => {
  const layout = fc.constantFrom('Q pcs D', 'D Q nos', 'D - Q', 'D\tQ', 'D qty: Q', 'D (Q box)', 'Q pair - D');
  fc.assert(
    fc.property(marker, layout, qty, description, (listMarker, template, count, item) => {
      const [line] = parseText(listMarker + template.replace(/[QD]/g, (slot) => (slot === 'Q' ? count : item)));

      expect(line.quantity).toMatchObject({ qty: count, description: item, confidence: 'stated' });
    }),
    PROPERTY_OPTIONS,
  );
});

test('never reads a size as a credible quantity', () => {
  fc.assert(
    fc.property(marker, description, (listMarker, item) => {
      const [line] = parseText(listMarker + item);

      expect(line.quantity?.confidence ?? 'possible').toBe('possible');
    }),
    PROPERTY_OPTIONS,
  );
});

test('yields a quantity within the limits, or none, for any text', () => {
  const fragment = fc.constantFrom(
    '0',
    '7',
    '1,000',
    '99999999',
    '2.5',
    ' ',
    '\t',
    '\n',
    'x',
    '-',
    'pcs',
    'dozen',
    'qty',
    'mm',
    'tap',
  );
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.array(fragment).map((parts) => parts.join('')),
      ),
      (text) =>
        parseText(text).every(
          ({ quantity }) =>
            !quantity || (Number.isInteger(quantity.qty) && quantity.qty >= 1 && quantity.qty <= MAX_QUANTITY),
        ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('reads only the start of an overlong quantity cell', () => {
  const [line] = parseText(`item\tqty\ndrill\t4${' -'.repeat(20_000)} z`);

  expect(line.quantity).toMatchObject({ qty: 4, description: 'drill', confidence: 'stated' });
});
