import { randomInt } from 'node:crypto';
import { DEFAULT_GST_RATE_PCT, HOUR_MS, type CategoryId } from '@dhuri/domain';
import { inArray } from 'drizzle-orm';
import type { Seller } from '../../src/actors';
import { products } from '../../src/db/schema/catalog';
import { getSellerRfq } from '../../src/modules/rfqs/get-seller-rfq';
import { listOpenRfqs } from '../../src/modules/rfqs/list-open-rfqs';
import type { QuoteInput, SellerRfq } from '../../src/modules/rfqs/schemas';
import { sendQuote } from '../../src/modules/rfqs/send-quote';
import type { DevContext } from '../dev-context';

/** Each seller waits this much longer than the previous one, so that quotes arrive one at a time. */
const REPLY_INTERVAL_MS = 8000;
/** Leaves the seeded RFQs as they are. */
const MAX_RFQ_AGE_MS = HOUR_MS;

/** For an item whose description is not the name of a catalogue product. */
const CATEGORY_DEFAULTS: Record<CategoryId, { unitPaise: number; hsn: string }> = {
  'cutting-tools': { unitPaise: 60_000, hsn: '8207' },
  'power-hand-tools': { unitPaise: 220_000, hsn: '8467' },
  safety: { unitPaise: 35_000, hsn: '6506' },
  'abrasives-adhesives': { unitPaise: 9000, hsn: '6804' },
  'facility-furniture': { unitPaise: 650_000, hsn: '9403' },
};

async function createRandomQuote({ db }: DevContext, rfq: SellerRfq): Promise<QuoteInput> {
  const descriptions = rfq.items.map((item) => item.desc);
  const namedProducts = await db.select().from(products).where(inArray(products.name, descriptions));
  const defaults = CATEGORY_DEFAULTS[rfq.categoryId];

  const lines = descriptions.map((desc, itemIndex) => {
    const product = namedProducts.find(({ name }) => name === desc);
    const listPaise = product?.priceTiers.at(-1)?.unitPaise ?? defaults.unitPaise;
    const unitRupees = Math.ceil((listPaise / 100) * (randomInt(85, 99) / 100));
    return {
      itemIndex,
      unitPaise: unitRupees * 100,
      gstRatePct: product?.gstRatePct ?? DEFAULT_GST_RATE_PCT,
      hsn: product?.hsn ?? defaults.hsn,
    };
  });
  return { lines, leadDays: randomInt(0, 10), validDays: randomInt(5, 15) };
}

/** Quotes once for each new RFQ, as each seller that may. */
export async function simulateRfqs(context: DevContext, sellers: Seller[]): Promise<void> {
  for (const [sellerIndex, seller] of sellers.entries()) {
    const { items: openRfqs } = await listOpenRfqs(context, seller);
    for (const { id: rfqId, createdAt, isDeliverable } of openRfqs) {
      const ageMs = context.clock.now().getTime() - Date.parse(createdAt);
      if (!isDeliverable || ageMs < (sellerIndex + 1) * REPLY_INTERVAL_MS || ageMs > MAX_RFQ_AGE_MS) continue;

      const quote = await createRandomQuote(context, await getSellerRfq(context, seller, rfqId));
      await sendQuote(context, seller, { rfqId, ...quote });
    }
  }
}
