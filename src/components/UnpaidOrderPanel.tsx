import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNetworkStatus } from '../context/NetworkContext';
import { useAddOrderToCart } from '../hooks/useAddOrderToCart';
import { useOpenCart } from '../hooks/useAppNavigation';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useRefreshPayment } from '../hooks/useOrderPayment';
import { useCancelOrder, type Order } from '../hooks/useOrders';
import { usePaymentMinutesLeft } from '../hooks/usePaymentMinutesLeft';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { confirmAction } from './confirmAction';
import { Group } from './Group';
import { Notice } from './Notice';
import { RetryPaymentButton } from './RetryPaymentButton';
import { showToast } from './toast';

function PendingPayment({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('cart');
  const getErrorMessage = useErrorMessage('cart');
  const { isOffline } = useNetworkStatus();
  const cancelOrder = useCancelOrder();
  const { mutate: refreshPayment } = useRefreshPayment();
  const minutesLeft = usePaymentMinutesLeft(order);
  const isPastDeadline = minutesLeft === 0;
  const isResultUnknown = isPastDeadline || order.lastPaymentStatus === 'pending';

  useEffect(() => {
    if (isResultUnknown && !isOffline) refreshPayment(order.id);
  }, [order.id, isResultUnknown, isPastDeadline, isOffline, refreshPayment]);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('unpaid.cancelTitle', { reference: order.reference }),
      message: t('unpaid.cancelMessage'),
      confirmLabel: t('unpaid.cancel'),
      cancelLabel: t('unpaid.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancelOrder.mutate(order.id, {
      onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    });
  }

  if (isPastDeadline) return <Notice tone="pending" icon="time" message={t('unpaid.checking')} />;
  const hasFailed = order.lastPaymentStatus === 'failed';
  return (
    <>
      <Notice
        tone={hasFailed ? 'danger' : 'pending'}
        icon={hasFailed ? undefined : 'time'}
        title={t(hasFailed ? 'unpaid.failedTitle' : 'unpaid.pendingTitle')}
        message={t('unpaid.reserved', { count: minutesLeft })}
      />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('unpaid.cancel')}
          isLoading={cancelOrder.isPending}
          isDisabled={isOffline}
          onPress={() => void confirmCancellation()}
        />
        <RetryPaymentButton orderId={order.id} />
      </ButtonRow>
    </>
  );
}

function CancelledBeforePayment({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('cart');
  const getErrorMessage = useErrorMessage('cart');
  const openCart = useOpenCart();
  const addOrderToCart = useAddOrderToCart();

  return (
    <>
      <Notice
        tone="neutral"
        message={t(order.cancellationReason === 'expired' ? 'unpaid.expired' : 'unpaid.cancelled')}
      />
      <Button
        icon="cart-outline"
        label={t('unpaid.addAgain')}
        isLoading={addOrderToCart.isPending}
        onPress={() =>
          addOrderToCart.mutate(order, {
            onSuccess: openCart,
            onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
          })
        }
      />
    </>
  );
}

/** The state and the actions of an order that was never paid. Renders nothing for any other order. */
export function UnpaidOrderPanel({ order }: { order: Order }): ReactElement | null {
  if (order.confirmedAt) return null;
  return (
    <Group isPadded>
      {order.status === 'payment_pending' ? <PendingPayment order={order} /> : <CancelledBeforePayment order={order} />}
    </Group>
  );
}
