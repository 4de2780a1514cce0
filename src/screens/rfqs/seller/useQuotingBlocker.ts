import { isRfqOpen } from '@dhuri/domain';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../services/api/types';

/** Returns why the seller cannot send or revise a quote for `rfq`, or undefined when it can. */
export function useQuotingBlocker(rfq: Schema<'SellerRfq'>): string | undefined {
  const { t } = useTranslation('quotes');

  if (isRfqOpen(rfq.status))
    return rfq.shippingRule ? undefined : t('blockers.notDeliverable', { pincode: rfq.pincode });
  if (rfq.status === 'accepted') return t(rfq.quote?.status === 'accepted' ? 'blockers.won' : 'blockers.lost');
  return t(rfq.status === 'closed' ? 'blockers.withdrawn' : 'blockers.expired');
}
