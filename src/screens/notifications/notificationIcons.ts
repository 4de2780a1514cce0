import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/theme';
import type { Schema } from '../../services/api/types';

export const NOTIFICATION_ICONS: Record<Schema<'Notification'>['type'], { icon: IconName; tone: Tone }> = {
  'order.placed': { icon: 'cube-outline', tone: 'info' },
  'order.expired': { icon: 'time-outline', tone: 'danger' },
  'suborder.accepted': { icon: 'checkmark-circle-outline', tone: 'info' },
  'suborder.rejected': { icon: 'close-circle-outline', tone: 'danger' },
  'suborder.shipped': { icon: 'cube-outline', tone: 'info' },
  'suborder.in_transit': { icon: 'navigate-outline', tone: 'info' },
  'suborder.delivered': { icon: 'checkmark-done-outline', tone: 'success' },
  'suborder.cancelled': { icon: 'close-circle-outline', tone: 'danger' },
  'invoice.uploaded': { icon: 'receipt-outline', tone: 'info' },
  'refund.paid': { icon: 'cash-outline', tone: 'success' },
  'claim.opened': { icon: 'alert-circle-outline', tone: 'pending' },
  'claim.resolved': { icon: 'shield-checkmark-outline', tone: 'success' },
  'claim.rejected': { icon: 'shield-outline', tone: 'neutral' },
  'rfq.created': { icon: 'document-text-outline', tone: 'info' },
  'rfq.withdrawn': { icon: 'document-text-outline', tone: 'neutral' },
  'quote.sent': { icon: 'pricetag-outline', tone: 'info' },
  'quote.revised': { icon: 'pricetag-outline', tone: 'info' },
  'quote.accepted': { icon: 'pricetag-outline', tone: 'success' },
  'quote.lost': { icon: 'pricetag-outline', tone: 'neutral' },
  'ticket.replied': { icon: 'chatbubble-ellipses-outline', tone: 'info' },
  'ticket.closed': { icon: 'chatbubble-outline', tone: 'neutral' },
  'company.verified': { icon: 'business-outline', tone: 'success' },
  'company.rejected': { icon: 'business-outline', tone: 'danger' },
  'credit.updated': { icon: 'card-outline', tone: 'info' },
  'credit.repaid': { icon: 'card-outline', tone: 'success' },
};
