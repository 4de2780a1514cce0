import {
  formatRupees,
  formatWholeNumber,
  MAX_QUANTITY,
  MAX_TOTAL_PAISE,
  normalizeTypedText,
  parseGstin,
  parsePhone,
  parsePincode,
  parseRupees,
  parseWholeNumber,
} from '@dhuri/domain';
import type { ParseKeys } from 'i18next';
import { string, type StringSchema } from 'yup';
import { i18next } from '../i18n';

/**
 * Builds the schema of a text field from a function that returns the error message, or null for valid text.
 * The function runs at validation time, so a schema declared at module level follows the current language.
 */
export function createFieldSchema(getError: (text: string) => string | null): StringSchema {
  return string().test((text, context) => {
    const message = getError(text ?? '');
    return message === null || context.createError({ message });
  });
}

interface TextSchemaOptions {
  maxLength: number;
  isOptional?: boolean;
  /** The message for empty text. */
  requiredKey?: ParseKeys;
}

export function createTextSchema({
  maxLength,
  isOptional,
  requiredKey = 'validation.required',
}: TextSchemaOptions): StringSchema {
  return createFieldSchema((text) => {
    if (normalizeTypedText(text) === '') return isOptional ? null : i18next.t(requiredKey);
    return text.trim().length > maxLength ? i18next.t('validation.tooLong', { max: maxLength }) : null;
  });
}

export function createWholeNumberSchema({ min, max }: { min: number; max: number }): StringSchema {
  return createFieldSchema((text) => {
    const value = parseWholeNumber(text);
    if (value !== null && value >= min && value <= max) return null;
    return i18next.t('validation.wholeNumber', { min: formatWholeNumber(min), max: formatWholeNumber(max) });
  });
}

export const quantitySchema = createWholeNumberSchema({ min: 1, max: MAX_QUANTITY });

/** For a select or date field, which is empty until the user chooses. */
export const choiceSchema = createFieldSchema((text) => (text === '' ? i18next.t('validation.choice') : null));

export const phoneSchema = createFieldSchema((text) => (parsePhone(text) ? null : i18next.t('validation.phone')));

export const pincodeSchema = createFieldSchema((text) => (parsePincode(text) ? null : i18next.t('validation.pincode')));

export const gstinSchema = createFieldSchema((text) => {
  const result = parseGstin(text);
  return result.ok ? null : i18next.t(`validation.gstin.${result.reason}`);
});

/** Accepts a positive rupee amount. */
export const rupeesSchema = createFieldSchema((text) => {
  const paise = parseRupees(text);
  if (paise === null) return i18next.t('validation.rupees');
  if (paise > 0 && paise <= MAX_TOTAL_PAISE) return null;
  return i18next.t('validation.rupeesRange', { min: formatRupees(1), max: formatRupees(MAX_TOTAL_PAISE) });
});
