export interface PriceTier {
  minQty: number;
  unitPaise: number;
}

/** Returns the unit price of the highest tier whose `minQty` is at most `qty`. It applies to the whole line. */
export function getTierUnitPaise(priceTiers: readonly PriceTier[], qty: number): number {
  if (!Number.isInteger(qty) || qty < 1) throw new RangeError(`qty must be a positive integer, received ${qty}`);

  const [tier] = priceTiers.filter(({ minQty }) => minQty <= qty).sort((left, right) => right.minQty - left.minQty);
  if (!tier) throw new RangeError('priceTiers has no tier with minQty 1');
  return tier.unitPaise;
}
