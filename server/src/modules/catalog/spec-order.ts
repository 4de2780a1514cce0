import { tokenize } from './search/tokenize';

const MILLIMETRES_PER_INCH = 25.4;

function getMagnitudes(value: string): number[] {
  return tokenize(value).flatMap((token) => {
    if (token.kind === 'word') return [];
    return token.value * (token.unit?.factor ?? 1) * (token.unit?.base === 'inch' ? MILLIMETRES_PER_INCH : 1);
  });
}

function compareMagnitudes(left: number[], right: number[]): number {
  const differences = left.map((magnitude, index) => magnitude - (right[index] ?? magnitude));
  return differences.find((difference) => difference !== 0) ?? 0;
}

/** Sorts spec values by their numbers across units (8.5 mm, 1/2 inch, 2 cm). Values without a number follow. */
export function sortBySpecValue<Item extends { value: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, magnitudes: getMagnitudes(item.value) }))
    .sort(
      (left, right) =>
        Number(left.magnitudes.length === 0) - Number(right.magnitudes.length === 0) ||
        compareMagnitudes(left.magnitudes, right.magnitudes) ||
        left.item.value.localeCompare(right.item.value),
    )
    .map(({ item }) => item);
}
