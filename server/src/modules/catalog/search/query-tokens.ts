import { createWordToken, isWord, normalizeText, tokenize, type Token } from './tokenize';

const STOP_WORDS = new Set(
  tokenize(`
    a an and the for of with to in x size sized no number dia diameter type colour color brand make price rate buy best
    good quality need needed want required please pls kindly send urgent each industrial bhejo bhejna bhej ka ki ke ko liye wala wali wale chahiye rang
    का की के को लिए वाला वाली वाले चाहिए भेजो भेजें नंबर नम्बर साइज़ रंग
  `).map(({ text }) => text),
);

/** Row `n` has the words for the number `n`. The first row is a half. */
const NUMBER_WORDS = [
  'half aadha adha आधा',
  'one single ek एक',
  'two do दो',
  'three teen तीन',
  'four char chaar चार',
  'five panch paanch पांच',
  'six chhe छह',
  'seven saat सात',
  'eight aath आठ',
  'nine nau नौ',
  'ten das दस',
];
export const NUMBERS_BY_WORD: ReadonlyMap<string, number> = new Map(
  NUMBER_WORDS.flatMap((words, index) => words.split(' ').map((word) => [word, index || 0.5] as const)),
);

/** Turns "four flute" into "4 flute". A number word that no unit follows stays a word, as in "half mask". */
function replaceNumberWords(text: string): string {
  const words = text.split(' ');
  return words
    .map((word, index) => {
      const value = NUMBERS_BY_WORD.get(word);
      const [token] = value === undefined ? [] : tokenize(`${value} ${words[index + 1] ?? ''}`);
      return token?.kind === 'number' && token.unit ? String(value) : word;
    })
    .join(' ');
}

/** Sellers write both "CNMG120408" and "CNMG 120408". Only a single letter, as in M8, needs its number. */
function separateSeries(token: Token): Token[] {
  if (isWord(token) || !token.series || (token.series.length === 1 && !token.unit)) return [token];
  return [createWordToken(token.series), { ...token, text: token.text.slice(token.series.length), series: undefined }];
}

export function tokenizeQuery(query: string): Token[] {
  return tokenize(replaceNumberWords(normalizeText(query))).flatMap(separateSeries);
}

export function removeStopWords(tokens: Token[]): Token[] {
  const contentTokens = tokens.filter((token) => !STOP_WORDS.has(token.text));
  return contentTokens.length > 0 ? contentTokens : tokens;
}
