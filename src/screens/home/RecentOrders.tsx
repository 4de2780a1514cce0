import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { ListSkeleton, SkeletonFrame } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useOpenTab } from '../../hooks/useAppNavigation';
import type { useOrders } from '../../hooks/useOrders';
import { RecentOrderRow } from './RecentOrderRow';

const RECENT_ORDER_COUNT = 2;

export function RecentOrders({ query }: { query: ReturnType<typeof useOrders> }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const openTab = useOpenTab();
  const orders = query.data?.pages[0]?.items.slice(0, RECENT_ORDER_COUNT);
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    'aria-label': t('orders.seeAll'),
    onPress: () => openTab('Orders'),
  };

  return (
    <>
      <SectionLabel title={t('orders.title')} action={orders?.length ? seeAllAction : undefined} />
      {!orders && !query.error && (
        <SkeletonFrame>
          <ListSkeleton rowCount={RECENT_ORDER_COUNT} />
        </SkeletonFrame>
      )}
      {!orders && query.error && (
        <Group>
          <ListRow
            leading={<IconCircle icon="cloud-offline-outline" tone="neutral" />}
            title={t('orders.failed')}
            trailing={<TextButton label={t('common:actions.retry')} onPress={query.refetch} />}
          />
        </Group>
      )}
      {orders && (
        <Group hasDividers>
          {orders.map((order) => (
            <RecentOrderRow key={order.id} order={order} />
          ))}
          {orders.length === 0 && (
            <ListRow
              leading={<IconCircle icon="cube-outline" />}
              title={t('orders.emptyTitle')}
              subtitle={t('orders.emptyMessage')}
              onPress={() => openTab('Catalog')}
            />
          )}
        </Group>
      )}
    </>
  );
}
