import type { TicketTopic } from '@dhuri/domain';
import type { IconName } from '../../components/Icon';

export const TOPIC_ICONS: Record<TicketTopic, IconName> = {
  technical: 'construct-outline',
  bulk_scheduling: 'calendar-outline',
  order_issue: 'cube-outline',
};
