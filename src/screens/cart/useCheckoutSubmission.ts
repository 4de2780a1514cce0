import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useUserStorage } from '../../context/useUserStorage';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePayOrder } from '../../hooks/usePayOrder';
import { getPriceChange, getUnconfirmedCheckout, usePlaceOrder, type CheckoutInput } from '../../hooks/usePlaceOrder';
import { isApiError } from '../../services/api/ApiError';
import type { Schema } from '../../services/api/types';

export interface PriceChangeReview {
  change: Schema<'PriceChange'>;
  /** The request that the server refused. */
  input: CheckoutInput;
}

interface CheckoutSubmission {
  /** Places the order, takes its payment and opens it. */
  submit: (input: CheckoutInput) => Promise<void>;
  isSubmitting: boolean;
  errorMessage: string | null;
  /** A request that got no answer, on this screen or before a restart. */
  unconfirmedInput: CheckoutInput | undefined;
  priceChange: PriceChangeReview | null;
}

export function useCheckoutSubmission({ onPlaced }: { onPlaced: () => void }): CheckoutSubmission {
  const { t } = useTranslation('cart');
  const getErrorMessage = useErrorMessage('cart');
  const navigation = useAppNavigation();
  const storage = useUserStorage();
  const placeOrder = usePlaceOrder();
  const { payOrder } = usePayOrder();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [priceChange, setPriceChange] = useState<PriceChangeReview | null>(null);
  const [unconfirmedInput, setUnconfirmedInput] = useState(() => getUnconfirmedCheckout(storage)?.input);

  async function completeOrder({ id: orderId, status, reference }: Schema<'PlacedOrder'>): Promise<void> {
    onPlaced();
    if (status === 'payment_pending') await payOrder(orderId);
    else showToast({ message: t('checkout.placed', { reference }) });
    navigation.navigate('Tabs', { screen: 'Orders' }, { pop: true });
    navigation.navigate('Order', { orderId });
  }

  function showFailure(error: unknown, input: CheckoutInput): void {
    const change = getPriceChange(error);
    if (change) {
      setPriceChange({ change, input });
    } else if (isApiError(error, 'insufficient_stock')) {
      showToast({ tone: 'danger', message: t('checkout.stockFell') });
      navigation.popTo('Cart');
    } else {
      setErrorMessage(getErrorMessage(error));
    }
    setUnconfirmedInput(getUnconfirmedCheckout(storage)?.input);
    setIsSubmitting(false);
  }

  function submit(input: CheckoutInput): Promise<void> {
    setIsSubmitting(true);
    setErrorMessage(null);
    setPriceChange(null);
    return placeOrder.mutateAsync(input).then(completeOrder, (error) => showFailure(error, input));
  }

  return { submit, isSubmitting, errorMessage, unconfirmedInput, priceChange };
}
