import { MAX_MESSAGE_LENGTH, MAX_SCHEDULED_DELIVERY_COUNT, TICKET_TOPICS } from '@dhuri/domain';
import { z } from '@hono/zod-openapi';
import { messageSender, ticketStatus } from '../../db/schema/support';
import {
  AttachmentIdsSchema,
  createPageSchema,
  createTextSchema,
  DateSchema,
  IdSchema,
  InstantSchema,
  MessageSchema,
  QuantitySchema,
  UnitSchema,
} from '../../fields';
import { AttachmentSchema } from '../files/schemas';

const TopicSchema = z.enum(TICKET_TOPICS);
const SenderSchema = z.enum(messageSender.enumValues);
const ScheduledDeliverySchema = z.object({ qty: QuantitySchema, date: DateSchema });

export const TicketInputSchema = z
  .object({
    topic: TopicSchema,
    text: MessageSchema,
    attachmentIds: AttachmentIdsSchema,
    orderId: IdSchema.optional(),
    productId: IdSchema.optional(),
    schedule: z.array(ScheduledDeliverySchema).max(MAX_SCHEDULED_DELIVERY_COUNT).default([]),
  })
  .refine((input) => (input.topic === 'bulk_scheduling') === input.schedule.length > 0, {
    path: ['schedule'],
    message: 'is required for the topic bulk_scheduling, and not allowed for another topic',
  })
  .openapi('TicketInput');

export const MessageInputSchema = z
  .object({ text: createTextSchema(MAX_MESSAGE_LENGTH), attachmentIds: AttachmentIdsSchema })
  .refine((input) => input.text !== '' || input.attachmentIds.length > 0, {
    path: ['text'],
    message: 'must not be empty in a message without attachments',
  })
  .openapi('TicketMessageInput');

const TicketHeadSchema = z.object({
  id: z.uuid(),
  reference: z.string(),
  topic: TopicSchema,
  status: z.enum(ticketStatus.enumValues),
  createdAt: InstantSchema,
});

const TicketSummarySchema = z
  .object({
    ...TicketHeadSchema.shape,
    lastMessage: z.object({ from: SenderSchema, text: z.string(), at: InstantSchema }),
  })
  .openapi('TicketSummary');

export const TicketPageSchema = createPageSchema(TicketSummarySchema).openapi('TicketPage');

const TicketMessageSchema = z
  .object({
    id: z.uuid(),
    from: SenderSchema,
    text: z.string(),
    at: InstantSchema,
    attachments: z.array(AttachmentSchema),
  })
  .openapi('TicketMessage');

export const TicketSchema = z
  .object({
    ...TicketHeadSchema.shape,
    order: z.object({ id: z.uuid(), reference: z.string() }).nullable(),
    product: z.object({ id: z.uuid(), name: z.string(), unit: UnitSchema }).nullable(),
    schedule: z.array(ScheduledDeliverySchema),
    messages: z.array(TicketMessageSchema),
  })
  .openapi('Ticket');

export type TicketInput = z.infer<typeof TicketInputSchema>;
export type MessageInput = z.infer<typeof MessageInputSchema>;
export type TicketHead = z.infer<typeof TicketHeadSchema>;
export type TicketSummary = z.infer<typeof TicketSummarySchema>;
export type Ticket = z.infer<typeof TicketSchema>;
