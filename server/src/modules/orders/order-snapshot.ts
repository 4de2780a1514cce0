import { calculateTotals, listOrderableLines } from '@dhuri/domain';
import type { OrderLine, OrderPreview, subOrders } from '../../db/schema/orders';
import type { PricedCartData } from '../cart/price-cart-data';

type CartGroup = PricedCartData['groups'][number];
export type SubOrderSnapshot = Omit<typeof subOrders.$inferInsert, 'orderId' | 'buyerCompanyId' | 'status'>;

const PREVIEW_LINE_COUNT = 3;

function createOrderLines(group: CartGroup): OrderLine[] {
  const lines = listOrderableLines(group);
  return calculateTotals({ ...group, lines }).lines.flatMap((lineTax, index) => {
    const line = lines[index];
    if (!line) return [];
    const { productId, quote, name, image, unit, hsn, qty, unitPaise, gstRatePct } = line;
    return { productId, quoteId: quote?.id ?? null, name, image, unit, hsn, qty, unitPaise, gstRatePct, ...lineTax };
  });
}

/** Returns one sub-order for each group that has a line to order. */
export function createSubOrderSnapshots(cart: PricedCartData): SubOrderSnapshot[] {
  return cart.groups.flatMap((group) => {
    const { seller, taxSplit, subtotalPaise, shippingPaise, taxPaise, totalPaise, eta } = group;
    if (eta === null) return [];

    const { legalName, gstin, stateCode, billingAddress } = seller;
    return {
      sellerId: seller.id,
      seller: { legalName, gstin, stateCode, billingAddress },
      lines: createOrderLines(group),
      taxSplit,
      subtotalPaise,
      shippingPaise,
      taxPaise,
      totalPaise,
      eta,
    };
  });
}

export function createOrderPreview(lines: OrderLine[]): OrderPreview {
  return {
    lineCount: lines.length,
    lines: lines.slice(0, PREVIEW_LINE_COUNT).map(({ name, image }) => ({ name, image })),
  };
}
