import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNetworkStatus } from '../context/NetworkContext';
import { usePayOrder } from '../hooks/usePayOrder';
import { Button } from './Button';

export function RetryPaymentButton({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation('cart');
  const { isOffline } = useNetworkStatus();
  const { payOrder, isPaying } = usePayOrder();
  return (
    <Button
      label={t('payment.retry')}
      isLoading={isPaying}
      isDisabled={isOffline}
      onPress={() => void payOrder(orderId)}
    />
  );
}
