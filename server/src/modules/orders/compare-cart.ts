import { listOrderableLines } from '@dhuri/domain';
import { AppError } from '../../errors';
import { createInsufficientStockError } from '../cart/cart-errors';
import type { Cart } from '../cart/schemas';
import type { CheckoutInput, PriceChange } from './checkout-schemas';

function listChangedLines(cart: Cart, expectedLines: CheckoutInput['expectedLines']): PriceChange['lines'] {
  const nameById = new Map(cart.groups.flatMap((group) => group.lines).map((line) => [line.id, line.name]));
  const currentById = new Map(
    cart.groups.flatMap(listOrderableLines).map(({ id, qty, unitPaise }) => [id, { qty, unitPaise }]),
  );
  const expectedById = new Map(expectedLines.map(({ id, ...line }) => [id, line]));

  return [...new Set([...expectedById.keys(), ...currentById.keys()])]
    .map((id) => ({
      id,
      name: nameById.get(id) ?? null,
      expected: expectedById.get(id) ?? null,
      current: currentById.get(id) ?? null,
    }))
    .filter(({ expected, current }) => expected?.qty !== current?.qty || expected?.unitPaise !== current?.unitPaise);
}

function assertStockSufficient(cart: Cart, expectedLines: CheckoutInput['expectedLines']): void {
  const expectedIds = new Set(expectedLines.map((line) => line.id));
  const shortages = cart.groups
    .flatMap((group) => group.lines)
    .filter((line) => line.issue === 'insufficient_stock' && expectedIds.has(line.id))
    .map((line) => ({ productId: line.id, availableQty: line.stock ?? 0 }));
  if (shortages.length > 0) throw createInsufficientStockError(shortages);
}

/** Rejects a checkout unless the buyer has seen exactly this cart. A lower price needs confirmation too. */
export function assertCartAsExpected(cart: Cart, input: CheckoutInput): void {
  if (cart.groups.length === 0 || input.expectedLines.length === 0)
    throw new AppError(409, 'cart_empty', 'The cart has no lines to order');
  assertStockSufficient(cart, input.expectedLines);

  const lines = listChangedLines(cart, input.expectedLines);
  const { expectedTotalPaise, expectedShippingPaise = cart.shippingPaise, expectedTaxPaise = cart.taxPaise } = input;
  const hasSameAmounts =
    expectedTotalPaise === cart.totalPaise &&
    expectedShippingPaise === cart.shippingPaise &&
    expectedTaxPaise === cart.taxPaise;
  if (lines.length === 0 && hasSameAmounts) return;

  const change: PriceChange = {
    lines,
    expectedShippingPaise,
    expectedTaxPaise,
    expectedTotalPaise,
    totalPaise: cart.totalPaise,
    cart,
  };
  const message = `The cart changed: ${lines.length} lines differ, and totalPaise is ${cart.totalPaise}`;
  throw new AppError(409, 'price_changed', message, change);
}
