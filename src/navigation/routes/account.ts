import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Company: undefined;
    Profile: undefined;
    Addresses: undefined;
    AddressForm: { addressId?: string } | undefined;
    Team: undefined;
    CreditStatement: undefined;
    DeleteData: undefined;
    Legal: { document: 'terms' | 'privacy' };
  }
}

export const accountRoutes: AreaRoutes = {
  tabs: {},
  signedOut: {},
  onboarding: {},
  unverifiedSeller: {},
  buyer: {},
  seller: {},
};
