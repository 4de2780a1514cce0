import { calculateGstinCheckCharacter, SHIPPING_ZONES } from '@dhuri/domain';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../src/db/database';
import { companies } from '../../src/db/schema/companies';
import { shippingRules } from '../../src/db/schema/shipping';
import { listAddresses } from '../../src/modules/addresses/list-addresses';
import { readSessionId } from '../../src/modules/auth/access-token';
import { startSession } from '../../src/modules/auth/sessions';
import { createCompany } from '../../src/modules/companies/create-company';
import { findOrCreateUser, joinCompany } from '../../src/modules/companies/users';

export const DELHI = { line1: '12, Barakhamba Road', city: 'New Delhi', pincode: '110001', stateCode: '07' };
export const PUNE = { line1: 'Plot 62, MIDC Bhosari', city: 'Pune', pincode: '411026', stateCode: '27' };

let sequenceNumber = 0;

export function createPhone() {
  return `+91${7_000_000_000 + ++sequenceNumber}`;
}

export function createGstin(stateCode = '07') {
  const body = `${stateCode}ZZZCT${String(++sequenceNumber % 10_000).padStart(4, '0')}A1Z`;
  return body + calculateGstinCheckCharacter(body);
}

/** A signed-in user without a company. */
export function createUser(context, phone = createPhone()) {
  return runInTransaction(context.db, async (tx) => {
    const userId = await findOrCreateUser(tx, phone, context.clock.now());
    const { accessToken, refreshToken } = await startSession(context, tx, userId);
    return { userId, phone, refreshToken, sessionId: readSessionId(context, accessToken) };
  });
}

async function createMember(context, { address = DELHI, gstin = createGstin(address.stateCode), ...input }) {
  const user = await createUser(context);
  const companyId = await createCompany(context, user.userId, { ...input, gstin, billingAddress: address });
  return { ...user, companyId, gstin, role: input.kind };
}

/** Options: `address`, `gstin`, `legalName`, `userName`. */
export async function createBuyer(context, options = {}) {
  const buyer = await createMember(context, { kind: 'buyer', legalName: 'Test Buyer Works', ...options });
  const [address] = await listAddresses(context, buyer);
  return { ...buyer, addressId: address.id };
}

/** A verified seller that ships free to every zone, unless the options say otherwise. */
export async function createSeller(
  context,
  {
    verification = 'verified',
    categories = ['cutting-tools'],
    zones = SHIPPING_ZONES,
    feePaise = 0,
    freeAbovePaise = null,
    ...options
  } = {},
) {
  const seller = await createMember(context, { kind: 'seller', legalName: 'Test Seller Pvt Ltd', ...options });
  await context.db.update(companies).set({ verification, categories }).where(eq(companies.id, seller.companyId));

  const originPincode = (options.address ?? DELHI).pincode;
  for (const zone of zones) {
    await context.db
      .insert(shippingRules)
      .values({ sellerId: seller.companyId, zone, originPincode, baseDays: 1, feePaise, freeAbovePaise });
  }
  return seller;
}

export async function createColleague(context, member, name?) {
  const user = await createUser(context);
  const membership = {
    userId: user.userId,
    companyId: member.companyId,
    name,
    isTeamManager: false,
    joinedAt: context.clock.now(),
  };
  await runInTransaction(context.db, (tx) => joinCompany(tx, membership));
  return { ...member, ...user };
}
