import { formatRupees, formatRupeesExact, MAX_TOTAL_PAISE } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FooterSummary } from '../../components/FooterSummary';
import { Header } from '../../components/Header';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showToast } from '../../components/toast';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useCart } from '../../hooks/useCart';
import { useCartQueue } from '../../hooks/useCartQueue';
import { hasOrderableLine, type CartView } from '../../services/offline/cartView';
import { CartList } from './CartList';
import { SyncNotices } from './CartNotices';

function CartFooter({ cart }: { cart: CartView }): ReactElement {
  const { t } = useTranslation('cart');
  const navigation = useAppNavigation();
  const queue = useCartQueue();
  const { isOffline } = useNetworkStatus();
  const [isSyncing, setIsSyncing] = useState(false);
  const hasLines = hasOrderableLine(cart) || cart.addedLines.length > 0;
  const isWithinLimit = cart.totalPaise <= MAX_TOTAL_PAISE;

  async function openCheckout(): Promise<void> {
    Keyboard.dismiss();
    const { refusals: earlierRefusals } = queue.store.getState();
    setIsSyncing(true);
    await queue.sync();
    setIsSyncing(false);

    const { edits, refusals } = queue.store.getState();
    if (edits.length > 0) showToast({ tone: 'danger', message: t('syncFailed') });
    else if (refusals !== earlierRefusals) showToast({ tone: 'danger', message: t('checkout.stockFell') });
    else navigation.navigate('Checkout');
  }

  function getCaption(): string {
    if (cart.addedLines.length > 0) return t('footer.beforeAdded', { count: cart.addedLines.length });
    if (!isWithinLimit) return t('errors.total_too_large');
    return hasLines ? t('footer.includesGst', { amount: formatRupees(cart.taxPaise) }) : t('footer.nothingToOrder');
  }

  return (
    <FooterSummary amount={formatRupeesExact(cart.totalPaise)} caption={getCaption()}>
      <Button
        label={t('checkout.title')}
        isLoading={isSyncing}
        isDisabled={isOffline || !hasLines || !isWithinLimit}
        onPress={() => void openCheckout()}
      />
    </FooterSummary>
  );
}

export function CartScreen(): ReactElement {
  const { t } = useTranslation('cart');
  const openTab = useOpenTab();
  const query = useCart({ refetchOnMount: 'always' });
  const filledCart = query.data?.lineCount ? query.data : undefined;

  function describeCart({ lineCount, groups, addedLines }: CartView): string {
    const items = t('summary.items', { count: lineCount });
    return addedLines.length > 0 ? items : t('summary.fromSellers', { items, count: groups.length });
  }

  return (
    <Screen
      header={<Header title={t('title')} subtitle={filledCart && describeCart(filledCart)} />}
      footer={filledCart && <CartFooter cart={filledCart} />}
      dataUpdatedAt={query.dataUpdatedAt}
      offlineMessage={filledCart && t('offline')}
    >
      <QueryContent query={query}>
        {() =>
          filledCart ? (
            <CartList cart={filledCart} onRefresh={query.refetch} />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <SyncNotices />
              <EmptyState
                image="trolley"
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ label: t('browse'), onPress: () => openTab('Catalog') }}
              />
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
