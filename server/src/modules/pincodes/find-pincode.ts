import { and, between, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { pincodes } from '../../db/schema/pincodes';
import type { PincodeLocation } from './schemas';

/** About 55 km. A position further than this from every pin code is outside India. */
const SEARCH_RADIUS_DEGREES = 0.5;

export async function findPincode(db: Queryable, pincode: string): Promise<PincodeLocation | undefined> {
  const [location] = await db.select().from(pincodes).where(eq(pincodes.pincode, pincode));
  return location;
}

export async function findNearestPincode(
  db: Queryable,
  { lat, lng }: { lat: number; lng: number },
): Promise<PincodeLocation | undefined> {
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  const [location] = await db
    .select()
    .from(pincodes)
    .where(
      and(
        between(pincodes.lat, lat - SEARCH_RADIUS_DEGREES, lat + SEARCH_RADIUS_DEGREES),
        between(pincodes.lng, lng - SEARCH_RADIUS_DEGREES, lng + SEARCH_RADIUS_DEGREES),
      ),
    )
    .orderBy(
      sql`(${pincodes.lat} - ${lat}) ^ 2 + ((${pincodes.lng} - ${lng}) * ${longitudeScale}) ^ 2`,
      pincodes.pincode,
    )
    .limit(1);
  return location;
}
