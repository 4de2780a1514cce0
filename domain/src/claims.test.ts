import { expect, test } from 'vitest';
import { CLAIM_REASONS, getClaimEligibility } from './claims';

const SHIPPED = { status: 'shipped', eta: '2027-01-12', deliveredAt: null, hasOpenClaim: false } as const;
const DELIVERED = { ...SHIPPED, status: 'delivered', deliveredAt: new Date('2027-01-12T10:00:00+05:30') } as const;

test.each([
  ['at the end of the ETA day in IST', SHIPPED, '2027-01-12T23:59:59.999+05:30', 'claim_too_early'],
  ['1 ms after the 168 hours', DELIVERED, '2027-01-19T10:00:00.001+05:30', 'claim_period_over'],
  ['while another is open', { ...DELIVERED, hasOpenClaim: true }, '2027-01-13T00:00:00+05:30', 'claim_already_open'],
  ['on a rejected sub-order', { ...SHIPPED, status: 'rejected' }, '2027-01-13T00:00:00+05:30', 'claim_not_applicable'],
] as const)('refuses a claim %s', (_name, subject, now, refusal) => {
  expect(getClaimEligibility(subject, new Date(now))).toEqual({ ok: false, refusal });
});

test('allows only not_received for an overdue sub-order', () => {
  expect(getClaimEligibility(SHIPPED, new Date('2027-01-13T00:00:00+05:30'))).toEqual({
    ok: true,
    reasons: ['not_received'],
  });
});

test('allows every reason at 168 hours after delivery', () => {
  expect(getClaimEligibility(DELIVERED, new Date('2027-01-19T10:00:00+05:30'))).toEqual({
    ok: true,
    reasons: CLAIM_REASONS,
  });
});
