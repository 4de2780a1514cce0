/** An event names the record that changed. The app then refetches it through the API. */
export type RealtimeEvent =
  | { name: 'suborder.status'; data: { orderId: string; subOrderId: string; status: string } }
  | { name: 'rfq.quote'; data: { rfqId: string } }
  | { name: 'ticket.message'; data: { ticketId: string } }
  | { name: 'notification.created'; data: Record<string, never> }
  | { name: 'account.updated'; data: Record<string, never> };

/** Reaches the sockets on every instance. */
export interface Realtime {
  emit(userIds: string[], event: RealtimeEvent): void;
  disconnectSessions(sessionIds: string[]): void;
}
