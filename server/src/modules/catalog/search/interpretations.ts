import { createClauses, createPrefixClause, type Clause } from './clauses';
import { tokenizeQuery } from './query-tokens';
import { createCodeTerm, normalizeCode } from './terms';
import { createWordToken, formatTokens, isWord, type Token } from './tokenize';
import { matchAll, matchAny, matchPrefix, matchTerm } from './tsquery';
import { joinWords, type Vocabulary } from './vocabulary';

/** The tsqueries that raise a matching product's rank. */
export interface Boosts {
  code: string | null;
  noun: string | null;
  literal: string | null;
  size: string | null;
}

/** One way to read a query. */
export interface Interpretation {
  kind: 'exact' | 'approximate' | 'corrected' | 'relaxed';
  tsquery: string;
  boosts: Boosts;
  /** What is searched for in place of the buyer's text. */
  correctedQuery: string | null;
  ignoredWords: string[];
}

const MIN_CODE_LENGTH = 5;
const MIN_CODE_PREFIX_LENGTH = 6;
const MAX_CODE_WORD_COUNT = 3;
const MAX_REWRITTEN_TOKEN_COUNT = 16;
const MAX_UNKNOWN_WORD_COUNT = 4;

/** A longer query is neither corrected nor relaxed, which bounds the work that one request can cause. */
export function canRewrite(tokens: Token[]): boolean {
  return tokens.length <= MAX_REWRITTEN_TOKEN_COUNT;
}

function combineQueries(match: typeof matchAny, tsqueries: (string | undefined)[]): string | null {
  const definedQueries = tsqueries.filter((tsquery) => tsquery !== undefined);
  return definedQueries.length > 0 ? match(definedQueries) : null;
}

function interpretClauses(
  clauses: Clause[],
  precision: 'strict' | 'loose',
  kind: Interpretation['kind'],
): Interpretation {
  const matchKeys = (clauseKind: Clause['kind']): string | null =>
    combineQueries(
      matchAny,
      clauses.map((clause) => (clause.kind === clauseKind ? clause.key : undefined)),
    );
  return {
    kind,
    tsquery: matchAll(clauses.map((clause) => clause[precision])),
    boosts: {
      code: null,
      noun: matchKeys('word'),
      literal: combineQueries(
        matchAll,
        clauses.map(({ literal }) => literal),
      ),
      size: matchKeys('number'),
    },
    correctedQuery: null,
    ignoredWords: [],
  };
}

/** A part number or SKU may be one word, the whole query if it has a digit, or a run of words with letters and digits. */
function listPossibleCodes(query: string): string[] {
  const words = query.split(/\s+/).map(normalizeCode);
  const runs = words.flatMap((_word, start) =>
    Array.from({ length: MAX_CODE_WORD_COUNT }, (_value, index) => words.slice(start, start + index + 1).join('')),
  );
  const codes = runs.filter((run) => run.length >= MIN_CODE_LENGTH && /\d/.test(run) && /\D/.test(run));
  const wholeCode = normalizeCode(query);
  return words.length === 1 || /\d/.test(wholeCode) ? [wholeCode, ...codes] : codes;
}

/** Reads the query as it was typed. Returns null when it has no word or number. */
export function interpretLiterally(query: string): Interpretation | null {
  const clauses = createClauses(tokenizeQuery(query));
  if (clauses.length === 0) return null;

  const { tsquery, boosts, ...interpretation } = interpretClauses(clauses, 'strict', 'exact');
  const codeQuery = combineQueries(matchAny, listPossibleCodes(query).map(createCodeTerm).map(matchTerm));
  return {
    ...interpretation,
    tsquery: codeQuery ? matchAny([tsquery, codeQuery]) : tsquery,
    boosts: { ...boosts, code: codeQuery },
  };
}

/** A single word that is only a detail, such as the name of a spec, does not describe a product. */
function interpretLoosely(clauses: Clause[]): Interpretation[] {
  const isSingleWord = clauses.length === 1 && clauses[0]?.kind === 'word';
  return isSingleWord ? [] : [interpretClauses(clauses, 'loose', 'approximate')];
}

/** Reads the last word, or a part number, as still being typed. */
function interpretAsUnfinished(query: string, tokens: Token[]): Interpretation[] {
  const lastToken = tokens.at(-1);
  if (lastToken && isWord(lastToken)) {
    return [
      interpretClauses([...createClauses(tokens.slice(0, -1)), createPrefixClause(lastToken)], 'strict', 'approximate'),
    ];
  }
  const code = normalizeCode(query);
  if (code.length < MIN_CODE_PREFIX_LENGTH) return [];
  return [
    { ...interpretClauses(createClauses(tokens), 'strict', 'approximate'), tsquery: matchPrefix(createCodeTerm(code)) },
  ];
}

/** Returns the query with the best spelling of every unknown word, then variants that differ in one word. */
function listRespellings(tokens: Token[], vocabulary: Vocabulary): Token[][] {
  const spellings = tokens.map((token) =>
    isWord(token) && !vocabulary.isKnown(token) ? vocabulary.findSpellings(token).map(createWordToken) : [],
  );
  const bestTokens = tokens.map((token, index) => spellings[index]?.[0] ?? token);
  const otherSpellings = spellings.flatMap((words, index) =>
    words.slice(1).map((word) => bestTokens.with(index, word)),
  );
  const joinedSpellings = tokens.flatMap((token, index) => {
    const joinedWord = joinWords(token, tokens[index + 1]);
    return joinedWord && vocabulary.isKnown(joinedWord) ? [bestTokens.toSpliced(index, 2, joinedWord)] : [];
  });
  // Tokenizing again binds a corrected unit to its number and separates a split word.
  return [bestTokens, ...joinedSpellings, ...otherSpellings].map((spelling) => tokenizeQuery(formatTokens(spelling)));
}

/**
 * Leaves out the unknown words, then one more clause (a size before a word), then all but the last word.
 * What remains must name a kind of product or a code, so that "ball bearing" does not find ball nose end mills.
 */
function listRelaxations(tokens: Token[], vocabulary: Vocabulary): Interpretation[] {
  const clauses = createClauses(tokens);
  const knownClauses = clauses.filter((clause) =>
    clause.tokens.every((token) => !isWord(token) || vocabulary.isKnown(token)),
  );
  const droppableClauses = [
    ...knownClauses.filter(({ kind }) => kind === 'number').reverse(),
    ...knownClauses.filter(({ kind }) => kind === 'word'),
  ];

  const lastWordClause = clauses.findLast(({ kind }) => kind === 'word');

  return [
    knownClauses,
    ...droppableClauses.map((dropped) => knownClauses.filter((clause) => clause !== dropped)),
    knownClauses.filter((clause) => clause === lastWordClause || clause.kind === 'number'),
    knownClauses.filter((clause) => clause === lastWordClause),
  ]
    .filter((keptClauses) => keptClauses.length < clauses.length)
    .flatMap((keptClauses) => {
      const interpretation = interpretClauses(keptClauses, 'strict', 'relaxed');
      const { noun } = interpretation.boosts;
      if (noun === null) return [];

      const correctedQuery = formatTokens(keptClauses.flatMap((clause) => clause.tokens));
      const hasLongCode = /\d{5}/.test(correctedQuery);
      return {
        ...interpretation,
        tsquery: hasLongCode ? interpretation.tsquery : matchAll([interpretation.tsquery, noun]),
        correctedQuery,
        ignoredWords: clauses
          .filter((clause) => !keptClauses.includes(clause))
          .flatMap((clause) => clause.tokens.map(({ text }) => text)),
      };
    });
}

/** Returns the readings of a query, from the most to the least literal. The first that matches a product is used. */
export function listInterpretations(query: string, vocabulary: Vocabulary): Interpretation[] {
  const literalInterpretation = interpretLiterally(query);
  if (!literalInterpretation) return [];

  const tokens = tokenizeQuery(query);
  const typedInterpretations = [
    literalInterpretation,
    ...interpretLoosely(createClauses(tokens)),
    ...interpretAsUnfinished(query, tokens),
  ];
  if (!canRewrite(tokens)) return typedInterpretations;

  const unknownWordCount = tokens.filter((token) => isWord(token) && !vocabulary.isKnown(token)).length;
  const respellings = unknownWordCount <= MAX_UNKNOWN_WORD_COUNT ? listRespellings(tokens, vocabulary) : [];
  const corrections = respellings
    .filter((spelling) => formatTokens(spelling) !== formatTokens(tokens))
    .flatMap((spelling) =>
      (['strict', 'loose'] as const).map((precision) => ({
        ...interpretClauses(createClauses(spelling), precision, 'corrected'),
        correctedQuery: formatTokens(spelling),
      })),
    );
  return [...typedInterpretations, ...corrections, ...listRelaxations(respellings[0] ?? tokens, vocabulary)];
}
