import {
  findShippingRule,
  formatRfqReference,
  joinQuoteLines,
  priceCart,
  type CartLineIssue,
  type PricedCart,
} from '@dhuri/domain';
import { getThumbnailUrl } from '../catalog/image-urls';
import type { CartData } from './load-cart';
import type { Cart, CartLine } from './schemas';

type CartSeller = CartData['sellers'][number];

/** An order stores the image's hash, where the API shows its URL. */
type SnapshotLine = Omit<CartLine, 'unitPaise' | 'thumbnailUrl'> & { image: string | null };

export type PricedCartData = PricedCart<CartSeller, SnapshotLine>;

export function getQuoteIssue(
  quote: { isOrdered: boolean; orderDeadline: Date | null; isSellerVerified: boolean },
  now: Date,
): CartLineIssue | null {
  if (quote.isOrdered) return 'quote_ordered';
  if (!quote.orderDeadline || now >= quote.orderDeadline) return 'quote_expired';
  return quote.isSellerVerified ? null : 'unavailable';
}

function createProductLine(product: CartData['products'][number], seller: CartSeller): SnapshotLine {
  const { id, name, image, unit, hsn, gstRatePct, priceTiers, stock, qty } = product;
  const issue = product.active && seller.isVerified ? null : 'unavailable';
  return { id, productId: id, quote: null, name, image, unit, hsn, gstRatePct, priceTiers, stock, qty, issue };
}

function createQuoteLines(quote: CartData['quotes'][number], seller: CartSeller, now: Date): SnapshotLine[] {
  const { id, rfqId, leadDays, isOrdered, orderDeadline } = quote;
  if (orderDeadline === null) throw new Error(`Quote ${id} is in a cart but has no orderDeadline`);

  const isSellerVerified = seller.isVerified;
  const issue = getQuoteIssue({ isOrdered, isSellerVerified, orderDeadline: new Date(orderDeadline) }, now);
  return joinQuoteLines(quote.items, quote.lines).map((line) => ({
    id: `${id}:${line.itemIndex}`,
    productId: null,
    quote: { id, rfqId, reference: formatRfqReference(quote.rfqNumber), leadDays, orderDeadline },
    name: line.desc,
    image: null,
    unit: line.unit,
    hsn: line.hsn,
    gstRatePct: line.gstRatePct,
    priceTiers: [{ minQty: 1, unitPaise: line.unitPaise }],
    stock: null,
    qty: line.qty,
    issue,
  }));
}

/** Groups appear in the order in which their first product was added; sellers with only quotes follow. */
export function priceCartData({ buyer, address, sellers, quotes, ...data }: CartData, now: Date): PricedCartData {
  const products = data.products.filter((product) => product.qty > 0);
  const sellerIds = new Set([...products, ...quotes].map((entry) => entry.sellerId));
  const groups = [...sellerIds]
    .flatMap((sellerId) => sellers.filter((seller) => seller.id === sellerId))
    .map((seller) => {
      const isFromSeller = (entry: { sellerId: string }): boolean => entry.sellerId === seller.id;
      const lines = [
        ...products.filter(isFromSeller).map((product) => createProductLine(product, seller)),
        ...quotes.filter(isFromSeller).flatMap((quote) => createQuoteLines(quote, seller, now)),
      ];
      return { seller, lines, shippingRule: address && findShippingRule(seller.shippingRules, address.pincode) };
    });
  const buyerStateCode = buyer.stateCode;
  return priceCart(groups, { buyerStateCode, deliveryStateCode: address?.stateCode ?? buyerStateCode, now });
}

export function formatCart({ buyer, address }: CartData, pricedCart: PricedCartData): Cart {
  return {
    ...pricedCart,
    buyerStateCode: buyer.stateCode,
    address: address && {
      id: address.id,
      label: address.label,
      line1: address.line1,
      city: address.city,
      pincode: address.pincode,
      stateCode: address.stateCode,
    },
    groups: pricedCart.groups.map(({ seller: { id, legalName, stateCode, isVerified }, lines, ...group }) => ({
      ...group,
      seller: { id, legalName, stateCode, isVerified },
      lines: lines.map(({ image, ...line }) => ({ ...line, thumbnailUrl: getThumbnailUrl(image) })),
    })),
  };
}
