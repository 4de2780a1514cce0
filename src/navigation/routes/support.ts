import type { TicketTopic } from '@dhuri/domain';
import { TicketCreateScreen } from '../../screens/support/TicketCreateScreen';
import { TicketScreen } from '../../screens/support/TicketScreen';
import { TicketsScreen } from '../../screens/support/TicketsScreen';
import type { AreaRoutes, ScreenSet } from '../types';

declare module '../types' {
  interface RouteParams {
    Tickets: undefined;
    TicketCreate:
      | {
          topic?: TicketTopic;
          orderId?: string;
          productId?: string;
          qty?: number;
          message?: string;
        }
      | undefined;
    Ticket: { ticketId: string };
  }
}

const screens: ScreenSet = { Tickets: TicketsScreen, TicketCreate: TicketCreateScreen, Ticket: TicketScreen };

export const supportRoutes: AreaRoutes = { unverifiedSeller: screens, buyer: screens, seller: screens };
