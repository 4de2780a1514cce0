import { addMilliseconds, DAY_MS, toIstDate, type IsoDate } from './dates';

export const SHIPPING_ZONES = ['local', 'regional', 'national'] as const;
export type ShippingZone = (typeof SHIPPING_ZONES)[number];

export interface ShippingRule {
  zone: ShippingZone;
  originPincode: string;
  baseDays: number;
  feePaise: number;
  /** Compared with the subtotal before tax. Null means never free. */
  freeAbovePaise: number | null;
}

const TRANSIT_DAYS: Record<ShippingZone, number> = { local: 1, regional: 2, national: 4 };

export function getShippingZone(originPincode: string, destinationPincode: string): ShippingZone {
  if (originPincode.slice(0, 3) === destinationPincode.slice(0, 3)) return 'local';
  return originPincode.slice(0, 2) === destinationPincode.slice(0, 2) ? 'regional' : 'national';
}

/** Returns null when the seller with these `rules` does not deliver to `destinationPincode`. */
export function findShippingRule(rules: readonly ShippingRule[], destinationPincode: string): ShippingRule | null {
  return rules.find((rule) => rule.zone === getShippingZone(rule.originPincode, destinationPincode)) ?? null;
}

export function calculateShippingFee(
  rule: Pick<ShippingRule, 'feePaise' | 'freeAbovePaise'>,
  subtotalPaise: number,
): number {
  return rule.freeAbovePaise !== null && subtotalPaise >= rule.freeAbovePaise ? 0 : rule.feePaise;
}

export function calculateDeliveryDays(rule: Pick<ShippingRule, 'zone' | 'baseDays'>): number {
  return rule.baseDays + TRANSIT_DAYS[rule.zone];
}

export function calculateEta(rule: Pick<ShippingRule, 'zone' | 'baseDays'>, now: Date, leadDays = 0): IsoDate {
  return toIstDate(addMilliseconds(now, (leadDays + calculateDeliveryDays(rule)) * DAY_MS));
}
