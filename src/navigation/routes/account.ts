import { AccountScreen } from '../../screens/account/AccountScreen';
import { CompanyScreen } from '../../screens/account/CompanyScreen';
import { CreditDuesScreen } from '../../screens/account/CreditDuesScreen';
import { CreditStatementScreen } from '../../screens/account/CreditStatementScreen';
import { DeleteDataScreen } from '../../screens/account/DeleteDataScreen';
import { GrievanceScreen } from '../../screens/account/GrievanceScreen';
import { LegalScreen } from '../../screens/account/LegalScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { TeamScreen } from '../../screens/account/TeamScreen';
import { AddressesScreen } from '../../screens/addresses/AddressesScreen';
import { AddressFormScreen } from '../../screens/addresses/AddressFormScreen';
import type { AreaRoutes, ScreenSet } from '../types';

declare module '../types' {
  interface RouteParams {
    Company: undefined;
    Profile: undefined;
    Addresses: undefined;
    AddressForm: { addressId?: string } | undefined;
    Team: undefined;
    CreditStatement: undefined;
    CreditDues: undefined;
    DeleteData: undefined;
    Grievance: undefined;
    Legal: { document: 'terms' | 'privacy' };
  }
}

const signedInScreens: ScreenSet = { Legal: LegalScreen, DeleteData: DeleteDataScreen };

const memberScreens: ScreenSet = {
  ...signedInScreens,
  Company: CompanyScreen,
  Profile: ProfileScreen,
  Team: TeamScreen,
  Grievance: GrievanceScreen,
};

export const accountRoutes: AreaRoutes = {
  tabs: { Account: AccountScreen },
  signedOut: { Legal: LegalScreen },
  onboarding: signedInScreens,
  unverifiedSeller: signedInScreens,
  buyer: {
    ...memberScreens,
    Addresses: AddressesScreen,
    AddressForm: AddressFormScreen,
    CreditStatement: CreditStatementScreen,
    CreditDues: CreditDuesScreen,
  },
  seller: memberScreens,
};
