import { formatRupees, getCartExpectation, getCreditOption, type PaymentMode } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { GroupGap } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../constants/theme';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCart } from '../../hooks/useCart';
import { useCredit } from '../../hooks/useCredit';
import { usePersistedDraft } from '../../hooks/usePersistedDraft';
import { hasOrderableLine, type CartView } from '../../services/offline/cartView';
import { BillingRow } from './BillingRow';
import { OrderNotices } from './CartNotices';
import { DeliveryAddressRow } from './DeliveryAddressRow';
import { PaymentOptions } from './PaymentOptions';
import { PriceChangeSheet } from './PriceChangeSheet';
import { ShipmentSummary } from './ShipmentSummary';
import { UnconfirmedCheckout } from './UnconfirmedCheckout';
import { useCheckoutSubmission } from './useCheckoutSubmission';

export function CheckoutScreen(): ReactElement {
  const { t } = useTranslation(['cart', 'common']);
  const navigation = useAppNavigation();
  const { isOffline } = useNetworkStatus();
  const cartQuery = useCart();
  const creditQuery = useCredit();
  const poDraft = usePersistedDraft<string>('checkoutPoNumber');
  const [poNumber, setPoNumber] = useState(poDraft.initialDraft ?? '');
  const [chosenMode, setChosenMode] = useState<PaymentMode>('online');
  const { submit, isSubmitting, errorMessage, unconfirmedInput, priceChange } = useCheckoutSubmission({
    onPlaced: poDraft.clearDraft,
  });

  // The order empties the cart and uses credit, so the screen keeps the earlier values until it closes.
  const [shown, setShown] = useState({ cart: cartQuery.data, account: creditQuery.data?.account });
  if (!isSubmitting && (shown.cart !== cartQuery.data || shown.account !== creditQuery.data?.account)) {
    setShown({ cart: cartQuery.data, account: creditQuery.data?.account });
  }
  const { cart, account } = shown;
  const creditOption = account && cart ? getCreditOption(account, cart.totalPaise) : 'hidden';
  // Headroom can shrink after credit was chosen.
  const paymentMode = creditOption === 'enabled' ? chosenMode : 'online';
  const backToCart = (): void => navigation.popTo('Cart');

  function changePoNumber(text: string): void {
    setPoNumber(text);
    poDraft.saveDraft(text);
  }

  function renderFooter(): ReactElement | null {
    if (unconfirmedInput || !cart?.address || !hasOrderableLine(cart)) return null;
    const input = { addressId: cart.address.id, paymentMode, poNumber, ...getCartExpectation(cart) };
    const isOnline = paymentMode === 'online';
    return (
      <>
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
        <Button
          icon={isOnline ? 'lock-closed' : undefined}
          label={t(isOnline ? 'checkout.pay' : 'checkout.placeOnCredit', { amount: formatRupees(cart.totalPaise) })}
          isLoading={isSubmitting}
          isDisabled={isOffline}
          onPress={() => void submit(input)}
        />
      </>
    );
  }

  function renderContent(loadedCart: CartView): ReactElement {
    if (!hasOrderableLine(loadedCart)) {
      const action = { label: t('checkout.backToCart'), onPress: backToCart };
      const message = errorMessage ?? t('checkout.nothingMessage');
      return (
        <ScrollContent>
          <EmptyState image="trolley" title={t('checkout.nothingTitle')} message={message} action={action} />
        </ScrollContent>
      );
    }
    return (
      <ScrollContent onRefresh={() => Promise.all([cartQuery.refetch(), creditQuery.refetch()])}>
        <View style={isSubmitting && styles.locked}>
          <GroupGap />
          <Group hasDividers>
            <DeliveryAddressRow address={loadedCart.address} />
            <BillingRow poNumber={poNumber} onChangePoNumber={changePoNumber} />
          </Group>
          <OrderNotices cart={loadedCart} />
          <SectionLabel title={t('checkout.payment')} />
          <PaymentOptions value={paymentMode} onChange={setChosenMode} account={account} creditOption={creditOption} />
          {creditQuery.isLoadingError && !isOffline && (
            <View style={styles.notice}>
              <Notice
                tone="neutral"
                message={t('checkout.creditUnknown')}
                action={{ label: t('common:actions.retry'), onPress: () => void creditQuery.refetch() }}
              />
            </View>
          )}
          <ShipmentSummary cart={loadedCart} />
          <View style={styles.notice}>
            <Notice tone="success" icon="shield-checkmark" message={t('checkout.protection')} />
          </View>
        </View>
      </ScrollContent>
    );
  }

  return (
    <Screen
      header={<Header title={t('checkout.title')} />}
      footer={renderFooter()}
      offlineMessage={t('checkout.offline')}
    >
      {unconfirmedInput ? (
        <UnconfirmedCheckout
          totalPaise={unconfirmedInput.expectedTotalPaise}
          isSubmitting={isSubmitting}
          onContinue={() => void submit(unconfirmedInput)}
        />
      ) : (
        <QueryContent query={{ data: cart, error: cartQuery.error, refetch: cartQuery.refetch }}>
          {renderContent}
        </QueryContent>
      )}
      {priceChange && (
        <PriceChangeSheet review={priceChange} onConfirm={(input) => void submit(input)} onBackToCart={backToCart} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
