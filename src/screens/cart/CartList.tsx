import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupGap } from '../../components/Divider';
import { Group } from '../../components/Group';
import { VirtualList } from '../../components/VirtualList';
import type { CartView } from '../../services/offline/cartView';
import { GroupHeader, SellerHeader, SellerTotals } from './CartGroupRows';
import { CartLineRow } from './CartLineRow';
import { OrderNotices, SyncNotices } from './CartNotices';
import { CartQuoteHeader } from './CartQuoteHeader';
import { listCartRows, type CartRow } from './cartRows';
import { DeliveryAddressRow } from './DeliveryAddressRow';

function DeliverySection({ cart }: { cart: CartView }): ReactElement {
  return (
    <>
      <GroupGap />
      <Group>
        <DeliveryAddressRow address={cart.address} />
      </Group>
      <OrderNotices cart={cart} />
      <GroupGap />
    </>
  );
}

export function CartList({ cart, onRefresh }: { cart: CartView; onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation('cart');
  const rows = useMemo(() => listCartRows(cart), [cart]);
  const { deliveryStateCode } = cart;

  const renderRow = useCallback(
    ({ item }: { item: CartRow }) => {
      switch (item.type) {
        case 'seller':
          return <SellerHeader group={item.group} />;
        case 'addedHeader':
          return <GroupHeader title={t('added.title')} subtitle={t('added.subtitle')} />;
        case 'quote':
          return <CartQuoteHeader firstLine={item.firstLine} />;
        case 'line':
          return <CartLineRow line={item.line} isDeliverable={item.isDeliverable} />;
        case 'totals':
          return <SellerTotals group={item.group} deliveryStateCode={deliveryStateCode} />;
        case 'delivery':
          return <DeliverySection cart={item.cart} />;
      }
    },
    [t, deliveryStateCode],
  );

  return (
    <VirtualList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      ListHeaderComponent={SyncNotices}
      onRefresh={onRefresh}
    />
  );
}
