import { sql } from 'drizzle-orm';
import measureEdits from 'damerau-levenshtein';
import type { Queryable } from '../../../db/database';
import { searchWords } from '../../../db/schema/catalog';
import { UNIT_SPELLINGS } from './measures';
import { SYNONYM_WORDS } from './synonyms';
import { createWordToken, isWord, type Token, type WordToken } from './tokenize';

export interface Vocabulary {
  isKnown(word: WordToken): boolean;
  /** Returns the likeliest spellings of an unknown word, best first. A spelling may be two words. */
  findSpellings(word: WordToken): string[];
}

interface Candidate {
  word: WordToken;
  soundsAlike: boolean;
}

const MAX_SPELLING_COUNT = 3;
const MIN_CORRECTED_LENGTH = 3;
const MIN_SPLIT_PART_LENGTH = 2;
/** Words that the catalogue may lack but a query can mean. */
const BUILT_IN_CANDIDATES = [
  ...SYNONYM_WORDS.values(),
  ...UNIT_SPELLINGS.filter(({ length }) => length > 3).map(createWordToken),
].map((word) => ({ word, soundsAlike: false }));

function splitWord({ text }: WordToken): WordToken[][] {
  const characters = [...text];
  return characters
    .map((_character, index) => [characters.slice(0, index).join(''), characters.slice(index).join('')])
    .filter((parts) => parts.every(({ length }) => length >= MIN_SPLIT_PART_LENGTH))
    .map((parts) => parts.map(createWordToken));
}

/** Returns the word that two adjacent tokens make, as "stack able" does. */
export function joinWords(first: Token | undefined, second: Token | undefined): WordToken | undefined {
  return first && second && isWord(first) && isWord(second) ? createWordToken(first.text + second.text) : undefined;
}

/** Short words get fewer edits, because another real word is often that near: bucket and socket, oil and coil. */
function getMaxEditCount(typed: WordToken, { word, soundsAlike }: Candidate): number {
  const { length } = typed.text;
  const hasSameInitial = typed.text[0] === word.text[0];
  if (length === MIN_CORRECTED_LENGTH) return hasSameInitial && word.text.length > length ? 1 : 0;
  if (length === 4) return hasSameInitial || soundsAlike ? 1 : 0;
  if (soundsAlike) return length >= 7 ? 3 : 2;
  return length >= 8 || (length === 7 && hasSameInitial) ? 2 : 1;
}

/** Returns how far `candidate` is from `typed`, or Infinity when it is no likely correction. */
function calculateCost(typed: WordToken, candidate: Candidate): number {
  const { text, term } = candidate.word;
  const lengthDifference = Math.abs(term.length - typed.term.length);
  if (term.startsWith(typed.term)) return 1 + Math.min(lengthDifference - 1, 9) / 10;

  const maxEditCount = getMaxEditCount(typed, candidate);
  if (lengthDifference > maxEditCount + 1) return Infinity;
  const spellings = typed.text.endsWith('s') ? [text, `${term}s`] : [text, term];
  const editCount = Math.min(...[...new Set(spellings)].map((spelling) => measureEdits(typed.text, spelling).steps));
  return editCount <= maxEditCount ? editCount + (candidate.soundsAlike ? 0 : 0.05) : Infinity;
}

/** Reads, in one query, what the catalogue's vocabulary says about the words of `queries`. */
export async function loadVocabulary(db: Queryable, queries: Token[][]): Promise<Vocabulary> {
  const words = queries.flat().filter(isWord);
  const joinedWords = queries.flatMap((tokens) =>
    tokens.flatMap((token, index) => joinWords(token, tokens[index + 1]) ?? []),
  );
  const listTerms = (tokens: WordToken[]): string[] => [...new Set(tokens.map(({ term }) => term))];

  const { rows } = await db.execute<{ word: string; typed_term: string | null; sounds_alike: boolean }>(sql`
    select word, null as typed_term, false as sounds_alike
    from ${searchWords}
    where term = any(${sql.param(listTerms([...words, ...joinedWords, ...words.flatMap(splitWord).flat()]))})
    union all
    select candidate.word, typed_term, metaphone(candidate.term, 8) = sound
    from unnest(${sql.param(listTerms(words.filter(({ term }) => !SYNONYM_WORDS.has(term))))}::text[]) typed_term,
      nullif(metaphone(typed_term, 8), '') sound,
      lateral (
        select term, word
        from ${searchWords}
        where not exists (select from ${searchWords} known where known.term = typed_term)
          and (left(term, 1) = left(typed_term, 1) or metaphone(term, 8) = sound or term % typed_term)
        order by case when starts_with(term, typed_term) then 1 else levenshtein_less_equal(term, typed_term, 3) end,
          length(term), term
        limit 16
      ) candidate
  `);

  const knownTerms = new Set(rows.map((row) => createWordToken(row.word).term));
  const isKnown = ({ term }: WordToken): boolean => knownTerms.has(term) || SYNONYM_WORDS.has(term);

  const candidatesByTypedTerm = new Map<string | null, Candidate[]>();
  for (const row of rows) {
    const candidates = candidatesByTypedTerm.get(row.typed_term) ?? [];
    candidates.push({ word: createWordToken(row.word), soundsAlike: row.sounds_alike });
    candidatesByTypedTerm.set(row.typed_term, candidates);
  }

  function findSpellings(typed: WordToken): string[] {
    if (typed.text.length < MIN_CORRECTED_LENGTH) return [];
    const catalogCandidates = candidatesByTypedTerm.get(typed.term) ?? [];
    // Comparing with every built-in word is slow, and a typo leaves the first letter or the next two intact.
    const builtInCandidates = BUILT_IN_CANDIDATES.filter(
      ({ word }) => word.text[0] === typed.text[0] || word.text.slice(0, 4).includes(typed.text.slice(1, 3)),
    );
    const corrections = [...catalogCandidates, ...builtInCandidates].map((candidate) => ({
      text: candidate.word.text,
      cost: calculateCost(typed, candidate),
    }));
    const splits = splitWord(typed)
      .filter((parts) => parts.every(isKnown))
      .map((parts) => ({ text: parts.map(({ text }) => text).join(' '), cost: 1.5 }));

    const spellings = [...corrections, ...splits]
      .filter(({ cost }) => cost < Infinity)
      .sort((left, right) => left.cost - right.cost);
    return [...new Set(spellings.map(({ text }) => text))].slice(0, MAX_SPELLING_COUNT);
  }

  return { isKnown, findSpellings };
}
