import { and, eq } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/database';
import { quotes, rfqs } from '../../db/schema/rfqs';
import { notify } from '../notifications/notify';
import { announceToBuyer, announceToSeller } from './announcements';
import { assertRfqOpen, lockRfq } from './rfq-access';

/** Repeating the call changes nothing. */
export async function withdrawRfq(context: Context, buyer: Buyer, rfqId: string): Promise<void> {
  await runInTransaction(context.db, async (tx) => {
    const rfq = await lockRfq(tx, rfqId, eq(rfqs.buyerCompanyId, buyer.companyId));
    if (rfq.status === 'closed') return;
    const now = context.clock.now();
    assertRfqOpen(rfq, now);

    await tx.update(rfqs).set({ status: 'closed' }).where(eq(rfqs.id, rfq.id));
    const lostQuotes = await tx
      .update(quotes)
      .set({ status: 'lost' })
      .where(and(eq(quotes.rfqId, rfq.id), eq(quotes.status, 'sent')))
      .returning({ sellerId: quotes.sellerId });
    await notify(tx, now, [
      announceToBuyer(rfq),
      ...lostQuotes.map(({ sellerId }) => announceToSeller(rfq, sellerId, { type: 'rfq.withdrawn' })),
    ]);
  });
}
