import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@dhuri/domain';

const TIMESTAMP_HEADER = 'dhuri-timestamp';
const SIGNATURE_HEADER = 'dhuri-signature';
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

interface SignedMessage {
  secret: string;
  body: string;
  now: Date;
}

function calculateSignature(secret: string, timestamp: string, body: string): string {
  return createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
}

export function createSignatureHeaders({ secret, body, now }: SignedMessage): Record<string, string> {
  const timestamp = String(Math.floor(now.getTime() / 1000));
  return { [TIMESTAMP_HEADER]: timestamp, [SIGNATURE_HEADER]: calculateSignature(secret, timestamp, body) };
}

export function hasValidSignature({ secret, body, now }: SignedMessage, headers: Headers): boolean {
  const timestamp = headers.get(TIMESTAMP_HEADER) ?? '';
  const received = Buffer.from(headers.get(SIGNATURE_HEADER) ?? '');
  const expected = Buffer.from(calculateSignature(secret, timestamp, body));
  const isRecent = Math.abs(now.getTime() - Number(timestamp) * 1000) <= MAX_CLOCK_SKEW_MS;
  return isRecent && received.length === expected.length && timingSafeEqual(received, expected);
}
