/** The seeded accounts. The fake SMS gateway shows their sign-in codes. */
export const TEST_LOGINS = {
  buyer: { phone: '+919000000001', label: 'Buyer with credit and order history' },
  lowCreditBuyer: { phone: '+919000000002', label: 'Buyer with ₹8,000 of ₹10,000 credit used' },
  seller: { phone: '+919000000003', label: 'Verified seller (Yamunika Tooling)' },
  pendingSeller: { phone: '+919000000004', label: 'Seller awaiting verification' },
} as const;

/** A fictitious Delhi GSTIN with a valid check character, for signing up a new company. */
export const SAMPLE_GSTIN = '07ZZZCZ9999Z1ZL';
