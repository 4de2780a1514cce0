export const TICKET_TOPICS = ['technical', 'bulk_scheduling', 'order_issue'] as const;
export const MAX_SCHEDULED_DELIVERY_COUNT = 24;

export type TicketTopic = (typeof TICKET_TOPICS)[number];
