import { z } from '@hono/zod-openapi';
import { language } from '../../db/schema/companies';
import { createPageSchema, CursorQuerySchema, IdSchema, InstantSchema } from '../../fields';
import { NOTIFICATION_TARGET_KINDS, NOTIFICATION_TYPES } from './notification-content';

const NotificationSchema = z
  .object({
    id: z.uuid(),
    type: z.enum(NOTIFICATION_TYPES),
    title: z.string(),
    body: z.string(),
    target: z.object({ kind: z.enum(NOTIFICATION_TARGET_KINDS), id: z.uuid() }).openapi('NotificationTarget'),
    isRead: z.boolean(),
    createdAt: InstantSchema,
  })
  .openapi('Notification');

export const NotificationQuerySchema = CursorQuerySchema.extend({
  language: z.enum(language.enumValues).default('en'),
});

export const NotificationPageSchema = createPageSchema(NotificationSchema)
  .extend({ unreadCount: z.int() })
  .openapi('NotificationPage');

export const ReadNotificationsSchema = z.object({
  ids: z.array(IdSchema).max(100).optional().openapi({ description: 'Omit to mark every notification.' }),
});

export type NotificationQuery = z.infer<typeof NotificationQuerySchema>;
export type NotificationPage = z.infer<typeof NotificationPageSchema>;
