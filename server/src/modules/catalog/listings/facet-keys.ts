import type { ProductSpec } from '../../../db/schema/catalog';

/** How many of a product's first specs identify it among the products of its type, and become filters. */
const DECISIVE_SPEC_COUNT = 4;
export const BRAND_PREFIX = '@';
const SPEC_PREFIX = '$';

export function getDecisiveSpecs(specs: ProductSpec[]): ProductSpec[] {
  return specs.slice(0, DECISIVE_SPEC_COUNT);
}

/** A facet key is both a search term that filters by the value, and the key under which the value is counted. */
export function createBrandKey(brand: string): string {
  return BRAND_PREFIX + brand;
}

export function createSpecKey(spec: ProductSpec): string {
  return `${SPEC_PREFIX}${spec.name}:${spec.value}`;
}

export function parseBrandKey(facetKey: string): string {
  return facetKey.slice(BRAND_PREFIX.length);
}

/** Parses `name:value`. A spec name has no colon. */
export function parseSpec(text: string): ProductSpec {
  const separatorIndex = text.indexOf(':');
  return { name: text.slice(0, separatorIndex), value: text.slice(separatorIndex + 1) };
}
