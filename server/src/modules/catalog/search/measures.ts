export interface MeasureUnit {
  /** The unit in which values are compared. */
  base: string;
  /** How many of `base` this unit is. */
  factor: number;
  /** A count noun such as "flute" is also an ordinary word of the product's name. */
  isCountNoun: boolean;
}

/** Each row is a base unit, a factor and the singular spellings. */
const PHYSICAL_UNITS: [string, number, string][] = [
  ['mm', 1, 'mm millimetre millimeter मिमी एमएम मिलीमीटर'],
  ['mm', 10, 'cm centimetre centimeter सेमी'],
  ['mm', 1000, 'm mtr metre meter मीटर'],
  ['inch', 1, '" in inch inche inchi इंच इंची'],
  ['inch', 12, 'ft foot feet फुट फीट'],
  ['micron', 1, 'micron mic माइक्रोन'],
  ['g', 1, 'g gm gms gram ग्राम'],
  ['g', 1000, 'kg kgs kilo kilogram किलो केजी'],
  ['g', 1_000_000, 't ton tonne टन'],
  ['ml', 1, 'ml millilitre एमएल मिली'],
  ['ml', 1000, 'l lt ltr lit litre liter लीटर'],
  ['w', 1, 'w watt वाट'],
  ['w', 1000, 'kw kilowatt'],
  ['hp', 1, 'hp एचपी'],
  ['v', 1, 'v volt वोल्ट'],
  ['a', 1, 'a amp ampere एम्पियर'],
  ['ah', 1, 'ah'],
  ['nm', 1, 'nm'],
  ['hz', 1, 'hz'],
  ['rpm', 1, 'rpm'],
  ['db', 1, 'db decibel'],
  ['bar', 1, 'bar'],
  ['degree', 1, '° deg degree डिग्री'],
];

const COUNT_NOUNS = [
  'flute fl f फ्लूट',
  'grit ग्रिट',
  'jaw जा',
  'shelf tier layer शेल्फ',
  'drawer daraz दराज',
  'door darwaza दरवाजा',
  'step स्टेप',
  'sensor सेंसर',
  'phase ph फेज',
  'piece pc pcs पीस',
];

const UNITS_BY_SPELLING = new Map<string, MeasureUnit>([
  ...PHYSICAL_UNITS.flatMap(([base, factor, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, { base, factor, isCountNoun: false }] as const),
  ),
  ...COUNT_NOUNS.flatMap((spellings) =>
    spellings
      .split(' ')
      .map((spelling, _index, [base = spelling]) => [spelling, { base, factor: 1, isCountNoun: true }] as const),
  ),
]);

export const UNIT_SPELLINGS = [...UNITS_BY_SPELLING.keys()];

export function findUnit(spelling: string): MeasureUnit | undefined {
  return UNITS_BY_SPELLING.get(spelling);
}

/** Metric sizes that the trade calls by an inch size, besides 25 and 25.4 millimetres to the inch. */
const TRADE_MILLIMETRES = new Map([
  [0.125, [3, 3.2]],
  [0.25, [6]],
  [0.3125, [8]],
  [0.375, [9.5, 10]],
  [0.5, [12, 13]],
  [0.625, [16]],
  [0.75, [18, 19, 20]],
  [1, [24]],
  [1.5, [36, 38, 40]],
  [2, [48]],
  [3, [72, 80]],
  [4, [105, 107]],
  [4.5, [115]],
  [6, [160]],
  [7, [180]],
  [9, [230]],
  [12, [305]],
  [14, [355]],
  [40, [1000]],
]);

export function getTradeMillimetres(inches: number): number[] {
  return [inches * 25, inches * 25.4, ...(TRADE_MILLIMETRES.get(inches) ?? [])];
}

/** Sizes under an inch are left out: a 13 mm socket is not every socket with a 1/2 inch drive. */
export function getTradeInches(millimetres: number): number[] {
  const candidates = new Set([Math.round(millimetres / 25), ...TRADE_MILLIMETRES.keys()]);
  return [...candidates].filter((inches) => inches >= 1 && getTradeMillimetres(inches).includes(millimetres));
}
