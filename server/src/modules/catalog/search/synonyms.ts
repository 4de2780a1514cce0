/**
 * Reads `synonyms.json`. A key lists phrases that catalogues use for one thing; each of them finds the others.
 * Its value lists the buyers' phrases that find them. A phrase may appear in several entries.
 */
import { removeStopWords, tokenizeQuery } from './query-tokens';
import SYNONYM_ENTRIES from './synonyms.json';
import { isWord, type Token, type WordToken } from './tokenize';

const MAX_PHRASE_LENGTH = 4;

function parsePhrases(list: string): WordToken[][] {
  return list.split(',').map((phrase) => removeStopWords(tokenizeQuery(phrase)).filter(isWord));
}

function getPhraseKey(words: WordToken[]): string {
  return words.map(({ term }) => term).join(' ');
}

const synonymsByPhrase = new Map<string, WordToken[][]>();
const wordsByTerm = new Map<string, WordToken>();
for (const [catalogList, aliasList] of Object.entries(SYNONYM_ENTRIES)) {
  const catalogPhrases = parsePhrases(catalogList);
  for (const phrase of [...catalogPhrases, ...parsePhrases(aliasList)]) {
    const key = getPhraseKey(phrase);
    const otherPhrases = catalogPhrases.filter((catalogPhrase) => catalogPhrase !== phrase);
    if (otherPhrases.length > 0) synonymsByPhrase.set(key, [...(synonymsByPhrase.get(key) ?? []), ...otherPhrases]);
    for (const word of phrase) wordsByTerm.set(word.term, word);
  }
}

/** Every word of the file by its term. Typos are corrected against these as well as the catalogue's words. */
export const SYNONYM_WORDS: ReadonlyMap<string, WordToken> = wordsByTerm;

/** Finds the longest phrase with synonyms at the start of `tokens`. */
export function findSynonyms(tokens: Token[]): { phrase: WordToken[]; synonyms: WordToken[][] } | undefined {
  for (let length = Math.min(MAX_PHRASE_LENGTH, tokens.length); length > 0; length--) {
    const phrase = tokens.slice(0, length);
    if (!phrase.every(isWord)) continue;
    const synonyms = synonymsByPhrase.get(getPhraseKey(phrase));
    if (synonyms) return { phrase, synonyms };
  }
  return undefined;
}
