import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { GroupGap } from '../../components/Divider';
import { Group } from '../../components/Group';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOrders } from '../../hooks/useOrders';
import { BuyAgainSection } from '../catalog/buyAgain/BuyAgainSection';
import { CategoryGrid } from './CategoryGrid';
import { HomeHeader } from './HomeHeader';
import { RecentOrders } from './RecentOrders';

/** The narrowest window, at a font scale of 1, in which the quote row's texts fit on one line each beside its icon. */
const MIN_WIDTH_FOR_ICON = 384;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const orders = useOrders('all');
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcon = width / fontScale >= MIN_WIDTH_FOR_ICON;

  return (
    <Screen header={<HomeHeader />} dataUpdatedAt={orders.dataUpdatedAt}>
      <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <CategoryGrid />
        <GroupGap />
        <Group>
          <ListRow
            leading={hasRoomForIcon && <IconCircle icon="document-text-outline" />}
            title={t('rfq.title')}
            subtitle={t('rfq.subtitle')}
            trailing={
              <Button
                variant="tinted"
                size="small"
                label={t('rfq.action')}
                aria-label={t('rfq.actionLabel')}
                onPress={() => navigation.navigate('RfqCreate')}
              />
            }
          />
        </Group>
        <RecentOrders query={orders} />
        <BuyAgainSection />
      </ScrollContent>
    </Screen>
  );
}
