import { useTranslation } from 'react-i18next';

import { showToast } from '../components/toast';
import { useErrorMessage } from './useErrorMessage';
import { useOrderPayment } from './useOrderPayment';

interface PayOrder {
  /** Runs the payment and announces a success or an error. It never rejects. The order's screen shows any other result. */
  payOrder: (orderId: string) => Promise<void>;
  isPaying: boolean;
}

export function usePayOrder(): PayOrder {
  const { t } = useTranslation('cart');
  const getErrorMessage = useErrorMessage('cart');
  const payment = useOrderPayment();

  async function payOrder(orderId: string): Promise<void> {
    try {
      const order = await payment.mutateAsync(orderId);
      if (order.confirmedAt) showToast({ message: t('payment.received', { reference: order.reference }) });
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    }
  }

  return { payOrder, isPaying: payment.isPending };
}
