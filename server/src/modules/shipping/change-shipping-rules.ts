import { SHIPPING_ZONES, type ShippingRule, type ShippingZone } from '@dhuri/domain';
import type { Transaction } from '../../db/database';
import { lockCompany } from '../companies/lock-company';
import { listShippingRules, setShippingRules } from './shipping-rules';

interface ZoneSelection {
  sellerId: string;
  zones: ShippingZone[];
}

interface ZoneTerms extends ZoneSelection, Pick<ShippingRule, 'baseDays' | 'feePaise' | 'freeAbovePaise'> {
  /** A seller has one origin, so this applies to every zone. Defaults to the stored one, then to the billing pin code. */
  originPincode?: string;
}

/** Sets the rule of each of `zones`, and returns all of the seller's rules. */
export async function setZoneTerms(tx: Transaction, { sellerId, zones, ...terms }: ZoneTerms): Promise<ShippingRule[]> {
  const seller = await lockCompany(tx, sellerId);
  const storedRules = await listShippingRules(tx, sellerId);
  const originPincode = terms.originPincode ?? storedRules[0]?.originPincode ?? seller.billingAddress.pincode;

  const rules = SHIPPING_ZONES.flatMap((zone) => {
    const rule = zones.includes(zone) ? terms : storedRules.find((storedRule) => storedRule.zone === zone);
    return rule ? [{ ...rule, zone, originPincode }] : [];
  });
  await setShippingRules(tx, sellerId, rules);
  return rules;
}

/** Stops deliveries to `zones`, and returns the seller's remaining rules. */
export async function removeZones(tx: Transaction, { sellerId, zones }: ZoneSelection): Promise<ShippingRule[]> {
  await lockCompany(tx, sellerId);
  const rules = (await listShippingRules(tx, sellerId)).filter((rule) => !zones.includes(rule.zone));
  await setShippingRules(tx, sellerId, rules);
  return rules;
}
