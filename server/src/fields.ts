import {
  CATEGORY_IDS,
  GST_RATES_PCT,
  isGstRate,
  isHsn,
  isIsoDate,
  isStateCode,
  MAX_ATTACHMENT_COUNT,
  MAX_LINE_TEXT_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_TOTAL_PAISE,
  parseGstin,
  parsePhone,
  parsePincode,
  UNITS,
} from '@dhuri/domain';
import { z } from '@hono/zod-openapi';

const MAX_IDENTIFIER_LENGTH = 100;
/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Every free-text field starts from this schema. It allows empty text. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'must not contain NUL or an unpaired surrogate');
}

/** A string that `parse` normalises, or rejects by returning null. */
function createParsedSchema(parse: (input: string) => string | null, message: string): z.ZodType<string, string> {
  return z
    .string()
    .max(MAX_IDENTIFIER_LENGTH)
    .transform((input, parsing) => {
      const value = parse(input);
      if (value === null) parsing.addIssue(message);
      return value ?? z.NEVER;
    });
}

export const IdSchema = z.uuid().toLowerCase();
export const IdParamsSchema = z.object({ id: IdSchema });
export const NameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const LineTextSchema = createTextSchema(MAX_LINE_TEXT_LENGTH).min(1);
export const MessageSchema = createTextSchema(MAX_MESSAGE_LENGTH).min(1);

export const PhoneSchema = createParsedSchema(parsePhone, 'must be a 10-digit Indian mobile number');
export const PincodeSchema = createParsedSchema(parsePincode, 'must be 6 digits and must not start with 0');
export const StateCodeSchema = z.string().refine(isStateCode, 'must be a GST state code');
export const GstinSchema = z
  .string()
  .max(MAX_IDENTIFIER_LENGTH)
  .transform((input, parsing) => {
    const result = parseGstin(input);
    if (!result.ok) parsing.addIssue(`has an invalid ${result.reason.replace('_', ' ')}`);
    return result.ok ? result.gstin : z.NEVER;
  });

export const PaiseSchema = z.int().min(0).max(MAX_TOTAL_PAISE);
export const QuantitySchema = z.int().min(1).max(MAX_QUANTITY);
export const GstRateSchema = z.int().refine(isGstRate, `must be one of ${GST_RATES_PCT.join(', ')}`);
export const HsnSchema = z.string().trim().refine(isHsn, 'must have 4, 6 or 8 digits');
export const CategoryIdSchema = z.enum(CATEGORY_IDS).openapi('CategoryId');
export const UnitSchema = z.enum(UNITS).openapi('Unit');
export const AttachmentIdsSchema = z.array(IdSchema).max(MAX_ATTACHMENT_COUNT).default([]);

export const DateSchema = z.string().refine(isIsoDate, 'must be a date as YYYY-MM-DD').openapi({ format: 'date' });
export const InstantSchema = z.iso.datetime();

export const CursorQuerySchema = z.object({ cursor: z.string().max(500).optional() });

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
