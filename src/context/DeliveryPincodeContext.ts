import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface DeliveryLocation {
  pincode: string;
  /** Missing for a pin code that could not be looked up. */
  city?: string;
}

/** The location that delivery estimates use. It is missing until the user has chosen one or the company has loaded. */
export interface DeliveryPincode extends Partial<DeliveryLocation> {
  setDeliveryLocation: (location: DeliveryLocation) => void;
  isPincodeSheetOpen: boolean;
  openPincodeSheet: () => void;
  closePincodeSheet: () => void;
}

export const DeliveryPincodeContext = createContext<DeliveryPincode | null>(null);

export function useDeliveryPincode(): DeliveryPincode {
  return useRequiredContext(DeliveryPincodeContext, 'DeliveryPincodeContext');
}
