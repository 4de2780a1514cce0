import { crc32 } from 'node:zlib';
import { getTierUnitPaise } from '@dhuri/domain';
import type { listings, Product, ProductSpec } from '../../../db/schema/catalog';
import {
  createCodeTerm,
  createDetailTerm,
  createDimensionsTerm,
  createKeyTerm,
  createMeasureTerm,
  createNumberTerm,
  normalizeCode,
} from '../search/terms';
import { createWordToken, isWord, tokenize, type Token, type WordToken } from '../search/tokenize';
import { createBrandKey, createSpecKey, getDecisiveSpecs } from './facet-keys';

export type ListedProduct = Omit<Product, 'sellerId'>;

type NewListing = Omit<typeof listings.$inferInsert, 'sellerId' | 'specHash' | 'terms'> & { terms: string[] };

interface ListingWithWords {
  listing: NewListing;
  /** What the product adds to the vocabulary. */
  words: WordToken[];
}

function getWords(token: Token): WordToken[] {
  if (isWord(token)) return [token];
  const countNoun = token.unit?.isCountNoun ? token.unit.base : undefined;
  return [token.series, countNoun].filter((word) => word !== undefined).map(createWordToken);
}

function getNumberTerms(token: Token): string[] {
  if (isWord(token)) return [];
  const { value, unit, series, previousDimension } = token;
  const terms = [createNumberTerm(value)];
  if (unit) terms.push(createMeasureTerm(value * unit.factor, unit.base));
  if (series) terms.push(series + createNumberTerm(value));
  // An M8 thread is also asked for as 8 mm.
  if (series === 'm') terms.push(createMeasureTerm(value, 'mm'));
  if (previousDimension !== undefined) terms.push(createDimensionsTerm(previousDimension, value));
  return terms;
}

/** A product has many lengths but one flute count or wattage, so these identify it from any spec. */
function getRatingTerms(token: Token): string[] {
  if (isWord(token) || !token.unit || token.unit.base === 'mm') return [];
  return [createMeasureTerm(token.value * token.unit.factor, token.unit.base)];
}

/** "Flutes: 4" is read as "4 flutes". */
function tokenizeSpecValue(spec: ProductSpec, tokenizeText: typeof tokenize): Token[] {
  return /^\d+$/.test(spec.value) ? tokenizeText(`${spec.value} ${spec.name}`).slice(0, 1) : tokenizeText(spec.value);
}

/** "End mills" is also written "endmills". */
function joinAdjacentWords(words: WordToken[]): WordToken[] {
  return words.slice(1).map((word, index) => createWordToken(`${words[index]?.text}${word.text}`));
}

/** The words that say what a product is: "mill" and "endmill" for end mills, "key" and "hexkey" for hex key sets. */
function getTypeNouns(typeWords: WordToken[]): WordToken[] {
  const words = typeWords.filter(({ term }, index) => index === 0 || !['set', 'kit'].includes(term));
  return [...words.slice(-1), ...joinAdjacentWords(words.slice(-2))];
}

function createListing(product: ListedProduct, tokenizeText: typeof tokenize): ListingWithWords {
  const nameTokens = tokenizeText(product.name);
  const typeWords = tokenizeText(product.productType).filter(isWord);
  const [firstSpecTokens = [], ...otherSpecs] = product.specs.map((spec) => tokenizeSpecValue(spec, tokenizeText));
  const otherSpecTokens = otherSpecs.flat();
  const mainTokens = [...nameTokens, ...typeWords, ...tokenizeText(product.brand), ...firstSpecTokens];
  const partNumberTokens = tokenizeText(product.partNumber ?? '');
  const detailTokens = [
    ...partNumberTokens,
    ...otherSpecTokens,
    ...product.specs.flatMap(({ name }) => tokenizeText(name)),
  ];

  const mainWords = [
    ...mainTokens.flatMap(getWords),
    ...[...otherSpecTokens, ...partNumberTokens].filter(isWord),
    ...joinAdjacentWords(typeWords),
  ];
  const detailWords = detailTokens.flatMap(getWords);
  const mainTerms = new Set([
    ...mainWords.map(({ term }) => term),
    ...mainTokens.flatMap(getNumberTerms),
    ...otherSpecTokens.flatMap(getRatingTerms),
  ]);
  const detailTerms = [...detailWords.map(({ term }) => term), ...detailTokens.flatMap(getNumberTerms)].filter(
    (term) => !mainTerms.has(term),
  );
  const typeNouns = getTypeNouns(typeWords);
  const keyTerms = [...typeNouns.map(({ term }) => term), ...firstSpecTokens.flatMap(getNumberTerms)];
  const codes = [product.sku, product.partNumber ?? ''].map(normalizeCode).filter((code) => code !== '');

  const brandKey = createBrandKey(product.brand);
  const specKeys = [...new Set(getDecisiveSpecs(product.specs).map(createSpecKey))];
  return {
    listing: {
      productId: product.id,
      categoryId: product.categoryId,
      productType: product.productType,
      brandKey,
      specKeys,
      unitPaise: getTierUnitPaise(product.priceTiers, 1),
      wordCount: nameTokens.filter(isWord).length + typeWords.length,
      variantHash: crc32([product.name, product.unit, ...specKeys].join('\n').toLowerCase()),
      terms: [
        ...mainTerms,
        ...detailTerms.map(createDetailTerm),
        ...keyTerms.map(createKeyTerm),
        ...codes.map(createCodeTerm),
        brandKey,
        ...specKeys,
      ],
    },
    words: [...mainWords, ...detailWords],
  };
}

/** Derives the rows of the search index. Types, brands and specs repeat, so each distinct text is tokenized once. */
export function createListings(products: ListedProduct[]): ListingWithWords[] {
  const tokensByText = new Map<string, Token[]>();
  function tokenizeText(text: string): Token[] {
    const tokens = tokensByText.get(text) ?? tokenize(text);
    tokensByText.set(text, tokens);
    return tokens;
  }
  return products.map((product) => createListing(product, tokenizeText));
}
