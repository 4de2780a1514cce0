import type { OtpChallenge } from '../../hooks/useOtp';
import { CodeScreen } from '../../screens/auth/CodeScreen';
import { CompanyCorrectionScreen } from '../../screens/auth/CompanyCorrectionScreen';
import { CompanySetupScreen } from '../../screens/auth/CompanySetupScreen';
import { RoleScreen } from '../../screens/auth/RoleScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { VerificationScreen } from '../../screens/auth/VerificationScreen';
import type { Schema } from '../../services/api/types';
import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    SignIn: undefined;
    Code: OtpChallenge;
    Role: undefined;
    CompanySetup: { role: Schema<'CompanyKind'> };
    Verification: undefined;
    CompanyCorrection: { company: Schema<'Company'> };
  }
}

export const authRoutes: AreaRoutes = {
  signedOut: { SignIn: SignInScreen, Code: CodeScreen },
  onboarding: { Role: RoleScreen, CompanySetup: CompanySetupScreen },
  unverifiedSeller: { Verification: VerificationScreen, CompanyCorrection: CompanyCorrectionScreen },
};
