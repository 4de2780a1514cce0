import { MAX_QUANTITY, type Unit } from '@dhuri/domain';
import { NUMBERS_BY_WORD } from '../search/query-tokens';
import { tokenize } from '../search/tokenize';

export interface QuantityReading {
  /** The line without its quantity. */
  description: string;
  qty: number;
  unit: Unit | null;
  /**
   * `stated`: the line says that the number is a quantity.
   * `likely`: it is one unless the catalogue has the number as a size of the product.
   * `possible`: the buyer has to settle it.
   */
  confidence: 'stated' | 'likely' | 'possible';
}

const COUNT_UNITS: { unit: Unit | null; factor?: number; spellings: string }[] = [
  { unit: 'piece', spellings: "pcs?|pieces?|peices?|pec|nos|no's|numbers|nag|nug|ea|units?|पीस|नग" },
  { unit: 'box', spellings: 'box|boxes|bxs?|dabb[ae]|dibb[ae]|बॉक्स|डिब्ब[ाे]' },
  { unit: 'pack', spellings: 'packs?|packets?|pkts?|pks?|पैकेट' },
  { unit: 'set', spellings: 'sets?|सेट' },
  { unit: 'pair', spellings: 'pairs?|prs?|jod[iae]|जोड़?[ीेा]' },
  { unit: 'roll', spellings: 'rolls?|रोल' },
  { unit: 'can', spellings: 'cans?|कैन' },
  { unit: null, spellings: 'bottles?|tubes?' },
  { unit: null, factor: 12, spellings: 'dozens?|doz|dzn?|darjan|दर्जन' },
];

const WORD_END = String.raw`(?![\p{L}\p{M}\d])`;
const COUNT = String.raw`(?<![\d/]|\d\.)(?<count>\d{1,2}(?:,\d\d)*,\d{3}|\d{1,7})(?:\.0+)?(?!\d|[./]\d)`;
const UNIT_SPELLINGS = COUNT_UNITS.map(({ spellings }) => spellings).join('|');
const UNIT = String.raw`(?<unit>${UNIT_SPELLINGS})${WORD_END}\.?`;
/** Labels the number after it, as in "size 9", unless it follows a number, as in "60 grit". */
const SIZE_LABEL = String.raw`(?<!\p{L}|\d ?)(?:size|uk|no\.?|number|dia|grit|साइज़?|नंबर)`;

const createPattern = (source: string, flags = ''): RegExp => new RegExp(source, `iu${flags}`);

const LABELLED = createPattern(String.raw`(?<!\p{L})(?:qty|qnty|quantity|मात्रा)[\s.:=-]*${COUNT}\s*(?:${UNIT})?`);
/** Leaves out the 9 of "size 9 pair", the 32 of "ER32 set" and the 9 of "9 pc set". */
const WITH_UNIT = createPattern(
  String.raw`(?<!${SIZE_LABEL}[ :-]*|[a-wyz](?<!mm))${COUNT}[\s-]*${UNIT}(?!\s*(?:set|kit)${WORD_END})(?: of${WORD_END}(?! \d))?`,
  'g',
);
const AFTER_TIMES_SIGN = createPattern(String.raw`(?:(?<=[\s\d)]|mm)x|[×*])\s*${COUNT}$`);
const AFTER_SEPARATOR = createPattern(
  String.raw`(?:\s[-–—]+\s*|[-–—]+\s|(?<=mm)-|\s*(?:[:=,(]|->|→|\.{2,})\s*)${COUNT}\)?$`,
);
const AFTER_PART_NUMBER = createPattern(String.raw`(?<=^[a-z]+-[a-z-]*\d{3,})\s(?:[x×*]\s*)?${COUNT}$`);
const BEFORE_TIMES_SIGN = createPattern(String.raw`^${COUNT}\s*(?:[×*]|x(?!\p{L}))`);
const LEADING = createPattern(String.raw`^${COUNT}\s`);
const TRAILING = createPattern(String.raw`(?<!${SIZE_LABEL}|\sof)[\s-]${COUNT}(?:\s*no)?$`);
const ENDS_IN_SIZE_LABEL = createPattern(String.raw`${SIZE_LABEL}$`);
const ENDS_IN_LENGTH = createPattern(String.raw`\d\s*(?:mm|cm|m|inch|in|")$`);
const ENDS_IN_OPEN_NUMBER = createPattern(String.raw`(?<!${SIZE_LABEL} ?|\d)\d{1,4}$`);
const NUMBER_WORD = createPattern(
  String.raw`^\p{L}[\p{L}\p{M}]*(?=\s)|(?<=\s)\p{L}[\p{L}\p{M}]*(?=\s(?:${UNIT_SPELLINGS})${WORD_END})`,
  'g',
);

export function trimPunctuation(text: string): string {
  return text
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^(?:[\s,:=*×–—-]|x\s)+|(?:[\s,:=*×.(–—-]|\sx)+$/gi, '');
}

function readMatch(text: string, match: RegExpExecArray, confidence: QuantityReading['confidence']): QuantityReading {
  const { count = '', unit = '' } = match.groups ?? {};
  const countUnit = COUNT_UNITS.find(({ spellings }) => createPattern(`^(?:${spellings})$`).test(unit));
  return {
    description: trimPunctuation(`${text.slice(0, match.index)} ${text.slice(match.index + match[0].length)}`),
    qty: Number(count.replaceAll(',', '')) * (countUnit?.factor ?? 1),
    unit: countUnit?.unit ?? null,
    confidence,
  };
}

function readLabelledCount(text: string): QuantityReading | null {
  const match = LABELLED.exec(text);
  return match && readMatch(text, match, 'stated');
}

function readCountWithUnit(text: string): QuantityReading | null {
  const readings = [...text.matchAll(WITH_UNIT)].map((match) => {
    const reading = readMatch(text, match, 'stated');
    const rangeStart = /(?<![\d.])(\d+)(?:-| to | or )$/i.exec(text.slice(0, match.index))?.[1];
    const isUncertain = Number(rangeStart) < reading.qty || /^\d{4}\d*[1-9]\D/.test(match[0]);
    return isUncertain ? { ...reading, confidence: 'possible' as const } : reading;
  });
  // In "hex keys 9 piece, 2 sets", the pieces are the contents of a set.
  const containers = readings.filter(({ unit }) => unit === 'set' || unit === 'box' || unit === 'pack');
  const reading = containers[0] ?? readings.at(-1);
  if (!reading) return null;
  const isOnlyCount =
    readings.length === 1 || (readings.length === 2 && containers.length === 1 && reading.unit === 'set');
  return isOnlyCount ? reading : { ...reading, confidence: 'possible' };
}

/** "gloves x 200" is a quantity, "disc 100 x 6" is probably a size, and "end mill 6 mm x 10" may be either. */
function readCountAfterTimesSign(text: string): QuantityReading | null {
  const match = AFTER_TIMES_SIGN.exec(text);
  if (!match) return null;
  const reading = readMatch(text, match, 'stated');
  if (ENDS_IN_OPEN_NUMBER.test(reading.description)) return { ...reading, confidence: 'possible' };
  if (!ENDS_IN_LENGTH.test(reading.description)) return reading;
  return { ...reading, confidence: /\s/.test(text.charAt(match.index - 1)) ? 'likely' : 'possible' };
}

/** In "spanner - 13", the only number may be the size. */
function readCountAfterSeparator(text: string): QuantityReading | null {
  const match = AFTER_SEPARATOR.exec(text);
  const reading = match && readMatch(text, match, 'stated');
  if (!reading || ENDS_IN_SIZE_LABEL.test(reading.description)) return null;
  return /\d/.test(reading.description) ? reading : { ...reading, confidence: 'possible' };
}

function readLeadingCount(text: string): QuantityReading | null {
  const [firstToken] = tokenize(text);
  if (firstToken?.kind !== 'number') return null;

  const timesMatch = BEFORE_TIMES_SIGN.exec(text);
  if (timesMatch) {
    const reading = readMatch(text, timesMatch, 'stated');
    return /^\d/.test(reading.description) ? { ...reading, confidence: 'likely' } : reading;
  }
  const match = firstToken.unit ? null : LEADING.exec(text);
  const reading = match && readMatch(text, match, 'likely');
  if (!reading) return null;
  const isSizeNumber = /^(?:no|number|नंबर)\b/i.test(reading.description);
  return /\d/.test(reading.description) && !isSizeNumber ? reading : { ...reading, confidence: 'possible' };
}

function readTrailingCount(text: string): QuantityReading | null {
  const match = TRAILING.exec(text);
  if (!match) return null;
  const reading = readMatch(text, match, 'possible');
  // "No" follows a quantity when the line has its size elsewhere, and a size otherwise, as in "shoes 9 no".
  return /no$/i.test(text) && /\d/.test(reading.description) ? { ...reading, confidence: 'likely' } : reading;
}

function readCountAfterPartNumber(text: string): QuantityReading | null {
  const match = AFTER_PART_NUMBER.exec(text);
  return match && readMatch(text, match, 'likely');
}

const READERS = [
  readLabelledCount,
  readCountWithUnit,
  readCountAfterPartNumber,
  readCountAfterTimesSign,
  readCountAfterSeparator,
  readLeadingCount,
  readTrailingCount,
];

/** Returns the most credible quantity in `line`, or null. A number with a size unit, such as 6 mm or 5 L, is never one. */
export function findQuantity(line: string): QuantityReading | null {
  const text = line.replace(NUMBER_WORD, (word) => {
    const value = NUMBERS_BY_WORD.get(word.toLowerCase());
    return Number.isInteger(value) ? String(value) : word;
  });
  const readings = READERS.flatMap((readQuantity) => readQuantity(text) ?? []).filter(
    ({ qty, description }) => qty >= 1 && qty <= MAX_QUANTITY && description !== '',
  );
  return readings.find(({ confidence }) => confidence !== 'possible') ?? readings[0] ?? null;
}
