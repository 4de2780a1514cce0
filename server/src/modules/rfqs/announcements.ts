import { formatRfqReference } from '@dhuri/domain';
import type { RfqRow } from '../../db/schema/rfqs';
import type { NotificationContent } from '../notifications/notification-content';
import type { Announcement } from '../notifications/notify';

type AnnouncedRfq = Pick<RfqRow, 'id' | 'number' | 'buyerCompanyId'>;
/** Without content, an announcement only refreshes the company's open screens. */
type Content = Omit<NotificationContent, 'target' | 'reference'>;

function createAnnouncement(
  rfq: AnnouncedRfq,
  companyId: string,
  targetKind: 'rfq' | 'sellerRfq',
  content?: Content,
): Announcement {
  const target = { kind: targetKind, id: rfq.id };
  return {
    to: { companyId },
    event: { name: 'rfq.quote', data: { rfqId: rfq.id } },
    notification: content && { ...content, target, reference: formatRfqReference(rfq.number) },
  };
}

export function announceToBuyer(rfq: AnnouncedRfq, content?: Content): Announcement {
  return createAnnouncement(rfq, rfq.buyerCompanyId, 'rfq', content);
}

export function announceToSeller(rfq: AnnouncedRfq, sellerId: string, content?: Content): Announcement {
  return createAnnouncement(rfq, sellerId, 'sellerRfq', content);
}
