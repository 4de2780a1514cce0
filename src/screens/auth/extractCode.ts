import { normalizeTypedText } from '@dhuri/domain';

export const CODE_LENGTH = 6;

/** Returns the digits of typed text, or the code within a pasted SMS, which can contain other numbers. */
export function extractCode(input: string): string {
  const text = normalizeTypedText(input);
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
