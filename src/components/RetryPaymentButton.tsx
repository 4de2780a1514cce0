import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNetworkStatus } from '../context/NetworkContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { usePayOrder } from '../hooks/usePayOrder';
import { Button } from './Button';

/** Ends on the order's screen, which shows the result. */
export function RetryPaymentButton({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation('cart');
  const navigation = useAppNavigation();
  const { isOffline } = useNetworkStatus();
  const { payOrder, isPaying } = usePayOrder();
  return (
    <Button
      label={t('payment.retry')}
      isLoading={isPaying}
      isDisabled={isOffline}
      onPress={() => void payOrder(orderId).then(() => navigation.navigate('Order', { orderId }))}
    />
  );
}
