import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Tickets: undefined;
    TicketCreate:
      | {
          topic?: 'technical' | 'bulk_scheduling' | 'order_issue';
          orderId?: string;
          productId?: string;
          qty?: number;
          message?: string;
        }
      | undefined;
    Ticket: { ticketId: string };
  }
}

export const supportRoutes: AreaRoutes = {
  unverifiedSeller: {},
  buyer: {},
  seller: {},
};
