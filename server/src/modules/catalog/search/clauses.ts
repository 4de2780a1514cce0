import { getTradeInches, getTradeMillimetres } from './measures';
import { removeStopWords } from './query-tokens';
import { findSynonyms } from './synonyms';
import { createDetailTerm, createDimensionsTerm, createKeyTerm, createMeasureTerm, createNumberTerm } from './terms';
import { isWord, type NumberToken, type Token, type WordToken } from './tokenize';
import { matchAll, matchAny, matchPrefix, matchTerm } from './tsquery';

/** One requirement of a query: a word, a phrase with synonyms, or a number. Each string is a tsquery. */
export interface Clause {
  kind: Token['kind'];
  tokens: Token[];
  /** Matches the name, type, brand, first spec and the words of other specs. */
  strict: string;
  /** Also matches details and approximate sizes. */
  loose: string;
  /** Matches the buyer's own words. Set only when the clause has synonyms. */
  literal?: string;
  /** Matches a product whose type noun or first spec is this clause. */
  key: string;
}

/** From this length, a bare number may be the start of a code, as in "cnmg 1204". */
const MIN_NUMBER_PREFIX_LENGTH = 4;

const matchKeyTerm = (term: string): string => matchTerm(createKeyTerm(term));
const matchTermOrDetail = (term: string): string => matchAny([term, createDetailTerm(term)].map(matchTerm));

function createWordClause(phrase: WordToken[], synonyms: WordToken[][] = []): Clause {
  const phrases = [phrase, ...synonyms];
  const matchPhrase = (words: WordToken[], match = matchTerm): string => matchAll(words.map(({ term }) => match(term)));
  return {
    kind: 'word',
    tokens: phrase,
    strict: matchAny(phrases.map((words) => matchPhrase(words))),
    loose: matchAny(phrases.map((words) => matchPhrase(words, matchTermOrDetail))),
    literal: synonyms.length > 0 ? matchPhrase(phrase) : undefined,
    key: matchAny(phrases.flat().map(({ term }) => matchKeyTerm(term))),
  };
}

export function createPrefixClause(word: WordToken): Clause {
  const prefixQuery = matchPrefix(word.term);
  return {
    kind: 'word',
    tokens: [word],
    strict: prefixQuery,
    loose: prefixQuery,
    key: matchPrefix(createKeyTerm(word.term)),
  };
}

/** Returns the terms that mean the same size as `token`, and those that are only near to it. */
function getSizeTerms({ value, unit, series }: NumberToken): { exactTerms: string[]; nearTerms: string[] } {
  if (series) {
    // P60 is the abrasive standard's name for 60 grit.
    const gritTerms = series === 'p' ? [createMeasureTerm(value, 'grit')] : [];
    return { exactTerms: [series + createNumberTerm(value), ...gritTerms], nearTerms: [] };
  }
  if (!unit) return { exactTerms: [createNumberTerm(value)], nearTerms: [] };

  const baseValue = value * unit.factor;
  const term = createMeasureTerm(baseValue, unit.base);
  const tradeTerms = [
    ...(unit.base === 'inch' ? getTradeMillimetres(baseValue).map((size) => createMeasureTerm(size, 'mm')) : []),
    ...(unit.base === 'mm' ? getTradeInches(baseValue).map((size) => createMeasureTerm(size, 'inch')) : []),
  ];
  const isFractionalInch = unit.base === 'inch' && baseValue < 1;
  return isFractionalInch
    ? { exactTerms: [term], nearTerms: tradeTerms }
    : { exactTerms: [term, ...tradeTerms], nearTerms: [] };
}

/** Other readings of a number: "M 8" for M8, the glove size in "9 L", and the start of a longer code. */
function matchOtherReadings({ text, value, unit }: NumberToken): string[] {
  const numberTerm = createNumberTerm(value);
  const letters = text.replace(/[^a-z]/g, '');
  if (letters.length === 1) return [matchAll([numberTerm, letters].map(matchTerm))];
  return !unit && numberTerm.length >= MIN_NUMBER_PREFIX_LENGTH ? [matchPrefix(numberTerm)] : [];
}

function createNumberClause(token: NumberToken): Clause {
  const { exactTerms, nearTerms } = getSizeTerms(token);
  const { previousDimension, value } = token;
  const dimensionTerms = previousDimension === undefined ? [] : [createDimensionsTerm(previousDimension, value)];
  return {
    kind: 'number',
    tokens: [token],
    strict: matchAll([matchAny(exactTerms.map(matchTerm)), ...dimensionTerms.map(matchTerm)]),
    loose: matchAny([...[...exactTerms, ...nearTerms].map(matchTermOrDetail), ...matchOtherReadings(token)]),
    key: matchAny([...exactTerms, ...nearTerms].map(matchKeyTerm)),
  };
}

export function createClauses(queryTokens: Token[]): Clause[] {
  const tokens = removeStopWords(queryTokens);
  const clauses: Clause[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const match = findSynonyms(tokens.slice(index));
    const clause = isWord(token)
      ? createWordClause(match?.phrase ?? [token], match?.synonyms)
      : createNumberClause(token);
    clauses.push(clause);
    nextIndex = index + clause.tokens.length;
  }
  return clauses;
}
