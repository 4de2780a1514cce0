import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  DeliveryPincodeContext,
  type DeliveryLocation,
  type DeliveryPincode,
} from '../../context/DeliveryPincodeContext';
import { useUserStorage } from '../../context/useUserStorage';
import { useMe } from '../../hooks/useMe';

const STORAGE_KEY = 'deliveryLocation';

/** Provides the pin code that the user chose, or else the company's. It must remount when the user changes. */
export function DeliveryPincodeProvider({ children }: { children: ReactNode }): ReactElement {
  const storage = useUserStorage();
  const billingAddress = useMe().data?.company?.billingAddress;
  const [chosenLocation, setChosenLocation] = useState(() => storage.getItem<DeliveryLocation>(STORAGE_KEY));
  const [isPincodeSheetOpen, setIsPincodeSheetOpen] = useState(false);
  const location = chosenLocation ?? billingAddress;

  const value = useMemo<DeliveryPincode>(
    () => ({
      pincode: location?.pincode,
      city: location?.city,
      setDeliveryLocation(newLocation) {
        setChosenLocation(newLocation);
        void storage.setItem(STORAGE_KEY, newLocation);
      },
      isPincodeSheetOpen,
      openPincodeSheet: () => setIsPincodeSheetOpen(true),
      closePincodeSheet: () => setIsPincodeSheetOpen(false),
    }),
    [location, isPincodeSheetOpen, storage],
  );

  return <DeliveryPincodeContext value={value}>{children}</DeliveryPincodeContext>;
}
