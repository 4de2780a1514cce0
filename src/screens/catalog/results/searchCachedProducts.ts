import type { ProductCriteria } from '../../../hooks/useProducts';
import type { Schema } from '../../../services/api/types';

type ProductSummary = Schema<'ProductSummary'>;

/** Splits at punctuation and between digits and letters, so that `10mm` equals `10 mm`. */
function splitWords(text: string): string[] {
  return text.toLowerCase().match(/\d+(\.\d+)?|[a-z\u0900-\u097F]+/g) ?? [];
}

/** A number must match whole. A word may be a prefix or a plural. */
function matchesWord(productWord: string, queryWord: string): boolean {
  return /^\d/.test(queryWord) ? productWord === queryWord : productWord.startsWith(queryWord.replace(/(..)s$/, '$1'));
}

function matchesQuery(product: ProductSummary, q: string): boolean {
  const productWords = splitWords(
    `${product.brand} ${product.name} ${product.productType} ${product.partNumber ?? ''}`,
  );
  return splitWords(q).every((queryWord) => productWords.some((productWord) => matchesWord(productWord, queryWord)));
}

/** A filter is the text `name:value`. Values of one name are alternatives, and every name must match. */
function matchesSpecs({ specs }: ProductSummary, filters: string[]): boolean {
  const matchedSpecs = specs.filter(({ name, value }) => filters.includes(`${name}:${value}`));
  return filters.every((filter) => matchedSpecs.some(({ name }) => filter.startsWith(`${name}:`)));
}

/** The offline search: the filters and plain word matching, without typos or synonyms, ordered by price. */
export function searchCachedProducts(products: ProductSummary[], criteria: ProductCriteria): ProductSummary[] {
  const { q = '', categoryId, productType, sellerId, brand = [], spec = [], sort } = criteria;
  const { minPricePaise = 0, maxPricePaise = Infinity } = criteria;
  const direction = sort === 'price_desc' ? -1 : 1;
  return products
    .filter((product) => categoryId === undefined || product.categoryId === categoryId)
    .filter((product) => productType === undefined || product.productType === productType)
    .filter((product) => sellerId === undefined || product.seller.id === sellerId)
    .filter((product) => brand.length === 0 || brand.includes(product.brand))
    .filter((product) => minPricePaise <= product.unitPaise && product.unitPaise <= maxPricePaise)
    .filter((product) => matchesSpecs(product, spec) && matchesQuery(product, q))
    .sort((left, right) => direction * (left.unitPaise - right.unitPaise));
}
