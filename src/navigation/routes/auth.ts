import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    SignIn: undefined;
    Code: undefined;
    Role: undefined;
    CompanySetup: { role: 'buyer' | 'seller' };
    Verification: undefined;
    CompanyCorrection: undefined;
  }
}

export const authRoutes: AreaRoutes = {
  signedOut: {},
  onboarding: {},
  unverifiedSeller: {},
};
