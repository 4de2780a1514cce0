import { getTierUnitPaise, listOrderableLines, priceCart, type PricedCart } from '@dhuri/domain';

import type { Schema } from '../api/types';
import type { CartEdit } from './cartQueue';

export type CartLineView = Schema<'CartLine'> & { isPending: boolean };
export type CartGroupView = CartView['groups'][number];

export interface CartView
  extends Pick<Schema<'Cart'>, 'address' | 'buyerStateCode'>, PricedCart<Schema<'CartGroup'>['seller'], CartLineView> {
  deliveryStateCode: string;
  /** Products that the server has not yet added. Their shipping and tax are unknown, so the totals leave them out. */
  addedLines: CartLineView[];
  lineCount: number;
}

function createAddedLine({ productId, qty, product }: CartEdit): CartLineView[] {
  if (!product || qty === 0) return [];
  const unitPaise = getTierUnitPaise(product.priceTiers, qty);
  const unknownFields = { hsn: '', gstRatePct: 0, stock: null, quote: null, issue: null };
  return [{ ...product, ...unknownFields, id: productId, productId, qty, unitPaise, isPending: true }];
}

/** Returns the cart as it will be once `edits` are synced, priced by the function that the server uses. */
export function createCartView(cart: Schema<'Cart'>, edits: CartEdit[], now: Date): CartView {
  const qtyByProductId = new Map(edits.map((edit) => [edit.productId, edit.qty]));
  const groups = cart.groups
    .map((group) => ({
      ...group,
      lines: group.lines
        .map((line) => ({
          ...line,
          qty: qtyByProductId.get(line.id) ?? line.qty,
          isPending: qtyByProductId.has(line.id),
        }))
        .filter((line) => line.qty > 0),
    }))
    .filter((group) => group.lines.length > 0);

  const syncedIds = new Set(cart.groups.flatMap((group) => group.lines).map((line) => line.id));
  const addedLines = edits.filter((edit) => !syncedIds.has(edit.productId)).flatMap(createAddedLine);
  const { buyerStateCode } = cart;
  const deliveryStateCode = cart.address?.stateCode ?? buyerStateCode;
  return {
    ...cart,
    groups,
    // Without edits, the server's figures stand.
    ...(edits.length > 0 && priceCart(groups, { buyerStateCode, deliveryStateCode, now })),
    deliveryStateCode,
    addedLines,
    lineCount: addedLines.length + groups.flatMap((group) => group.lines).length,
  };
}

export function hasOrderableLine(cart: Pick<Schema<'Cart'>, 'groups'>): boolean {
  return cart.groups.some((group) => listOrderableLines(group).length > 0);
}
