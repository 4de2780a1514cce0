import { MAX_MESSAGE_LENGTH, parseWholeNumber, toIstDate, type TicketTopic } from '@dhuri/domain';
import { array, object } from 'yup';
import { i18next } from '../../i18n';
import type { RouteParams } from '../../navigation/types';
import type { Schema } from '../../services/api/types';
import { createFieldSchema, createTextSchema, quantitySchema } from '../../utils/fieldSchemas';

type TicketParams = NonNullable<RouteParams['TicketCreate']>;

export interface TicketValues {
  topic: TicketTopic;
  text: string;
  /** Kept when the topic changes, and sent only for bulk scheduling. */
  schedule: { qty: string; date: string }[];
}

const deliveryDateSchema = createFieldSchema((date) => {
  if (date === '') return i18next.t('support:schedule.dateRequired');
  return date < toIstDate(new Date()) ? i18next.t('support:schedule.datePassed') : null;
});

export const ticketSchema = object({
  text: createTextSchema({ maxLength: MAX_MESSAGE_LENGTH }),
  schedule: array().when('topic', {
    is: 'bulk_scheduling',
    then: (schema) => schema.of(object({ qty: quantitySchema, date: deliveryDateSchema })),
  }),
});

/** Each order, product and prefilled message has a draft of its own. */
export function getDraftKey({ topic, orderId, productId, message }: TicketParams): string {
  return ['newTicket', topic, orderId, productId, message].join(':');
}

export function createTicketValues({ topic, orderId, qty, message }: TicketParams): TicketValues {
  return {
    topic: topic ?? (orderId ? 'order_issue' : 'technical'),
    text: message ?? '',
    schedule: [{ qty: qty?.toString() ?? '', date: '' }],
  };
}

export function toTicketInput(
  { topic, text, schedule }: TicketValues,
  { orderId, productId }: TicketParams,
  attachmentIds: string[],
): Schema<'TicketInput'> {
  const deliveries = topic === 'bulk_scheduling' ? schedule : [];
  return {
    topic,
    text,
    orderId,
    productId,
    attachmentIds,
    schedule: deliveries.map(({ qty, date }) => ({ qty: parseWholeNumber(qty) ?? 0, date })),
  };
}
