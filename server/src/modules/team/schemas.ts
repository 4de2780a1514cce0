import { z } from '@hono/zod-openapi';
import { InstantSchema, NameSchema, PhoneSchema } from '../../fields';

const InvitationSchema = z.object({ id: z.uuid(), phone: z.string(), expiresAt: InstantSchema }).openapi('Invitation');

const TeamMemberSchema = z
  .object({ id: z.uuid(), name: z.string().nullable(), phone: z.string(), isTeamManager: z.boolean() })
  .openapi('TeamMember');

export const TeamSchema = z
  .object({ members: z.array(TeamMemberSchema), invitations: z.array(InvitationSchema) })
  .openapi('Team');

export const InvitationInputSchema = z.object({ phone: PhoneSchema });
export const AcceptanceSchema = z.object({ userName: NameSchema.optional() });

export type Invitation = z.infer<typeof InvitationSchema>;
export type Team = z.infer<typeof TeamSchema>;
