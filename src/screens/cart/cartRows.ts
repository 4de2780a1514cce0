import type { CartGroupView, CartLineView, CartView } from '../../services/offline/cartView';

export type CartRow = { key: string } & (
  | { type: 'seller'; group: CartGroupView }
  | { type: 'quote'; firstLine: CartLineView }
  | { type: 'line'; line: CartLineView; isDeliverable: boolean }
  | { type: 'totals'; group: CartGroupView }
  | { type: 'addedHeader' }
);

function listLineRows(lines: CartLineView[], isDeliverable: boolean): CartRow[] {
  return lines.flatMap((line, index): CartRow[] => {
    const lineRow: CartRow = { type: 'line', key: line.id, line, isDeliverable };
    const startsQuote = line.quote && line.quote.id !== lines[index - 1]?.quote?.id;
    return startsQuote ? [{ type: 'quote', key: `quote:${line.id}`, firstLine: line }, lineRow] : [lineRow];
  });
}

/** Flattens the groups, so that the list virtualises single lines. */
export function listCartRows({ groups, addedLines }: CartView): CartRow[] {
  const groupRows = groups.flatMap((group): CartRow[] => [
    { type: 'seller', key: `seller:${group.seller.id}`, group },
    ...listLineRows(group.lines, group.shippingRule !== null),
    { type: 'totals', key: `totals:${group.seller.id}`, group },
  ]);
  if (addedLines.length === 0) return groupRows;
  return [{ type: 'addedHeader', key: 'addedHeader' }, ...listLineRows(addedLines, true), ...groupRows];
}
