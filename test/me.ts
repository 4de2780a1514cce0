import type { Me } from '../src/hooks/useMe';

export const COMPANY: NonNullable<Me['company']> = {
  id: 'company-1',
  kind: 'buyer',
  legalName: 'Narela Precision Works',
  gstin: '07ZZZCZ9999Z1ZL',
  stateCode: '07',
  billingAddress: { line1: '12, Barakhamba Road', city: 'New Delhi', pincode: '110001', stateCode: '07' },
  verification: 'verified',
  rejectionReason: null,
  categories: [],
};

/** Returns a response of `GET /me`. `company` overrides the fields of a verified buyer; null means no company. */
export function createMe(company: Partial<typeof COMPANY> | null = {}, invitations: Me['invitations'] = []): Me {
  return {
    user: { id: 'user-1', phone: '+919876543210', name: 'Test User', language: 'en', isTeamManager: true },
    company: company && { ...COMPANY, ...company },
    invitations,
  };
}
