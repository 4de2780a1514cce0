import type { CartGroupView, CartLineView, CartView } from '../../services/offline/cartView';

export type CartRow = { key: string } & (
  | { type: 'seller'; group: CartGroupView }
  | { type: 'quote'; firstLine: CartLineView }
  | { type: 'line'; line: CartLineView; isDeliverable: boolean }
  | { type: 'totals'; group: CartGroupView }
  | { type: 'addedHeader' }
  | { type: 'delivery'; cart: CartView }
);

function listLineRows(lines: CartLineView[], isDeliverable: boolean): CartRow[] {
  return lines.flatMap((line, index): CartRow[] => {
    const lineRow: CartRow = { type: 'line', key: line.id, line, isDeliverable };
    const startsQuote = line.quote && line.quote.id !== lines[index - 1]?.quote?.id;
    return startsQuote ? [{ type: 'quote', key: `quote:${line.id}`, firstLine: line }, lineRow] : [lineRow];
  });
}

/** Flattens the groups, so that the list virtualises single lines. */
export function listCartRows(cart: CartView): CartRow[] {
  const { groups, addedLines } = cart;
  const addedRows: CartRow[] =
    addedLines.length > 0 ? [{ type: 'addedHeader', key: 'addedHeader' }, ...listLineRows(addedLines, true)] : [];
  const groupRows = groups.flatMap((group): CartRow[] => [
    { type: 'seller', key: `seller:${group.seller.id}`, group },
    ...listLineRows(group.lines, group.shippingRule !== null),
    { type: 'totals', key: `totals:${group.seller.id}`, group },
  ]);
  // A list footer would follow the last mounted row, and so appear mid-cart during a fast scroll.
  return [...addedRows, ...groupRows, { type: 'delivery', key: 'delivery', cart }];
}
