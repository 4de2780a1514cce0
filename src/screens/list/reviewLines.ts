import { getTierUnitPaise } from '@dhuri/domain';

import type { ListLine } from '../../hooks/useListMatch';

export type ListProduct = ListLine['options'][number];

/** `quote`: the buyer wants quotes or nothing matched. `check`: it goes to the quote request unless it is confirmed. */
export type LineStatus = 'check' | 'quote' | 'ready' | 'skipped';

export interface LineEdit {
  qty?: number;
  productId?: string;
  decision?: 'confirmed' | 'quote' | 'skipped';
}

export interface ReviewLine {
  /** The position in the pasted list. */
  index: number;
  source: ListLine;
  qty: number;
  /** Undefined when the status is `quote` or `skipped`. */
  product: ListProduct | undefined;
  /** The doubts that the buyer has not settled. */
  doubts: ListLine['doubts'];
  /** Why `product` cannot be ordered in this quantity. */
  blocker: 'undeliverable' | 'outOfStock' | 'lowStock' | undefined;
  status: LineStatus;
}

export function getBlocker(product: ListProduct, qty: number): ReviewLine['blocker'] {
  if (product.delivery?.isDeliverable === false) return 'undeliverable';
  if (product.stock === 0) return 'outOfStock';
  return product.stock < qty ? 'lowStock' : undefined;
}

export function createReviewLine(source: ListLine, index: number, edit: LineEdit = {}): ReviewLine {
  const { qty = source.qty, productId, decision } = edit;
  const chosenProduct = source.options.find(({ id }) => id === productId);
  const product = chosenProduct ?? source.options[0];
  const line = { index, source, qty };
  const withoutProduct = { ...line, product: undefined, blocker: undefined };
  if (decision === 'skipped') return { ...withoutProduct, doubts: [], status: 'skipped' };
  if (!product || decision === 'quote') {
    const hasQuantityDoubt = source.doubts.includes('quantity') && edit.qty === undefined;
    return { ...withoutProduct, doubts: hasQuantityDoubt ? ['quantity'] : [], status: 'quote' };
  }

  // Choosing a product settles only that doubt. A quantity needs Confirm, because each keystroke is an edit.
  const doubts = decision === 'confirmed' ? [] : source.doubts.filter((doubt) => doubt !== 'product' || !chosenProduct);
  const blocker = getBlocker(product, qty);
  return { ...line, product, doubts, blocker, status: doubts.length > 0 || blocker ? 'check' : 'ready' };
}

export function calculateLinePaise(product: ListProduct, qty: number): number {
  return qty * getTierUnitPaise(product.priceTiers, qty);
}

export function isForQuote({ status }: ReviewLine): boolean {
  return status === 'check' || status === 'quote';
}

const STATUS_ORDER: LineStatus[] = ['check', 'quote', 'ready'];

/** Puts first the lines that needed attention when the list was matched, so that no line moves while it is edited. */
export function sortForReview(lines: ReviewLine[]): ReviewLine[] {
  const getOrder = ({ source, index }: ReviewLine): number =>
    STATUS_ORDER.indexOf(createReviewLine(source, index).status);
  return [...lines].sort((left, right) => getOrder(left) - getOrder(right));
}
