import { z } from '@hono/zod-openapi';
import { companyKind, language, verificationStatus } from '../../db/schema/companies';
import { CategoryIdSchema, GstinSchema, LineTextSchema, NameSchema } from '../../fields';
import { PostalAddressInputSchema, PostalAddressSchema } from '../addresses/schemas';

const CompanyKindSchema = z.enum(companyKind.enumValues).openapi('CompanyKind');
const LanguageSchema = z.enum(language.enumValues).openapi('Language');

export const CompanyDetailsSchema = z
  .object({ legalName: LineTextSchema, gstin: GstinSchema, billingAddress: PostalAddressInputSchema })
  .openapi('CompanyDetails');

export const CompanyInputSchema = z
  .object({ kind: CompanyKindSchema, ...CompanyDetailsSchema.shape, userName: NameSchema.optional() })
  .openapi('CompanyInput');

export const CompanySchema = z
  .object({
    id: z.uuid(),
    kind: CompanyKindSchema,
    legalName: z.string(),
    gstin: z.string(),
    stateCode: z.string(),
    billingAddress: PostalAddressSchema,
    verification: z.enum(verificationStatus.enumValues),
    rejectionReason: z.string().nullable(),
    categories: z.array(CategoryIdSchema),
  })
  .openapi('Company');

export const MeSchema = z
  .object({
    user: z.object({
      id: z.uuid(),
      phone: z.string(),
      name: z.string().nullable(),
      language: LanguageSchema,
      isTeamManager: z.boolean(),
    }),
    company: z.union([CompanySchema, z.null()]),
    invitations: z
      .array(z.object({ id: z.uuid(), legalName: z.string(), gstin: z.string(), kind: CompanyKindSchema }))
      .openapi({ description: 'Empty once the user has a company.' }),
  })
  .openapi('Me');

export const UserChangesSchema = z.object({ name: NameSchema.optional(), language: LanguageSchema.optional() });

export type CompanyDetails = z.infer<typeof CompanyDetailsSchema>;
export type CompanyInput = z.infer<typeof CompanyInputSchema>;
export type Me = z.infer<typeof MeSchema>;
export type UserChanges = z.infer<typeof UserChangesSchema>;
