import { removeSeparators } from './text';

/** Parses an Indian mobile number into E.164 form. Returns null for any other text. */
export function parsePhone(input: string): string | null {
  const digits = removeSeparators(input).replace(/[().]/g, '');
  const match = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/.exec(digits);
  return match ? `+91${match[1]}` : null;
}

/** Formats an E.164 number as +91 98765 43210. */
export function formatPhone(phone: string): string {
  return `${phone.slice(0, 3)} ${phone.slice(3, 8)} ${phone.slice(8)}`;
}
