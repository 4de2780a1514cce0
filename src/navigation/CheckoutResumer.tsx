import { useEffect } from 'react';
import { useUserStorage } from '../context/useUserStorage';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { PAYING_ORDER_STORAGE_KEY } from '../hooks/useOrderPayment';
import { getUnconfirmedCheckout } from '../hooks/usePlaceOrder';

/** Reopens the checkout or the order that was in progress when the app was killed. */
export function CheckoutResumer(): null {
  const storage = useUserStorage();
  const navigation = useAppNavigation();

  useEffect(() => {
    const orderId = storage.getItem<string>(PAYING_ORDER_STORAGE_KEY);
    if (orderId) {
      void storage.removeItem(PAYING_ORDER_STORAGE_KEY);
      navigation.navigate('Order', { orderId });
    } else if (getUnconfirmedCheckout(storage)) {
      navigation.navigate('Checkout');
    }
  }, [storage, navigation]);

  return null;
}
