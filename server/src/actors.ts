import type { CompanyKind, VerificationStatus } from './db/schema/companies';

/** A user acting for its company. */
export interface CompanyActor {
  userId: string;
  companyId: string;
}

export type Buyer = CompanyActor;
/** A member of a verified seller. */
export type Seller = CompanyActor;

export interface Member extends CompanyActor {
  role: CompanyKind;
  verification: VerificationStatus;
}

export interface SignedInUser {
  userId: string;
  sessionId: string;
  membership: Member | null;
}
