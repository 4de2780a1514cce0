import { addDays, formatRfqReference, MAX_RFQ_OPEN_DAYS, toIstDate, type IsoDate } from '@dhuri/domain';
import { and, arrayContains, eq } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { getOnlyRow, type Transaction } from '../../db/database';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { addresses } from '../../db/schema/addresses';
import { companies } from '../../db/schema/companies';
import { rfqs } from '../../db/schema/rfqs';
import { AppError, createValidationError } from '../../errors';
import { attachFiles } from '../files/stored-files';
import { notify } from '../notifications/notify';
import { findPincode } from '../pincodes/find-pincode';
import { announceToBuyer, announceToSeller } from './announcements';
import type { CreatedRfq, RfqInput } from './schemas';

function assertNeededByInRange(neededBy: IsoDate, today: IsoDate): void {
  const latestDate = addDays(today, MAX_RFQ_OPEN_DAYS);
  if (neededBy < today || neededBy > latestDate) {
    throw new AppError(422, 'needed_by_out_of_range', `neededBy must be from ${today} to ${latestDate}`);
  }
}

/** Prefers the buyer's address with this pin code, because checkout takes the tax state from that address. */
async function resolveDestination(
  tx: Transaction,
  buyer: Buyer,
  input: RfqInput,
): Promise<{ city: string | null; stateCode: string }> {
  const [address] = await tx
    .select({ city: addresses.city, stateCode: addresses.stateCode })
    .from(addresses)
    .where(and(eq(addresses.companyId, buyer.companyId), eq(addresses.pincode, input.pincode)))
    .orderBy(addresses.number)
    .limit(1);
  if (address) return { city: address.city, stateCode: input.stateCode ?? address.stateCode };

  const location = await findPincode(tx, input.pincode);
  const stateCode = input.stateCode ?? location?.stateCode;
  if (stateCode) return { city: location?.district ?? null, stateCode };
  throw createValidationError([{ path: 'stateCode', message: `is required for unlisted pin code ${input.pincode}` }]);
}

export function createRfq(
  context: Context,
  buyer: Buyer,
  input: RfqInput,
  request?: IdempotentRequest,
): Promise<CreatedRfq> {
  return runIdempotently(context, request, async (tx) => {
    const now = context.clock.now();
    assertNeededByInRange(input.neededBy, toIstDate(now));
    const destination = await resolveDestination(tx, buyer, input);
    await attachFiles(tx, {
      userId: buyer.userId,
      fileIds: input.attachmentIds,
      allowedKinds: ['image', 'pdf', 'drawing'],
    });

    const rfq = getOnlyRow(
      await tx
        .insert(rfqs)
        .values({
          ...input,
          ...destination,
          buyerCompanyId: buyer.companyId,
          createdBy: buyer.userId,
          status: 'open',
          createdAt: now,
        })
        .returning({ id: rfqs.id, number: rfqs.number, buyerCompanyId: rfqs.buyerCompanyId }),
    );

    const sellers = await tx
      .select({ id: companies.id })
      .from(companies)
      .where(
        and(
          eq(companies.kind, 'seller'),
          eq(companies.verification, 'verified'),
          arrayContains(companies.categories, [input.categoryId]),
        ),
      );
    await notify(tx, now, [
      announceToBuyer(rfq),
      ...sellers.map((seller) => announceToSeller(rfq, seller.id, { type: 'rfq.created' })),
    ]);
    return { id: rfq.id, reference: formatRfqReference(rfq.number) };
  });
}
