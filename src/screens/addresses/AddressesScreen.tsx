import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GroupGap } from '../../components/Divider';
import { Header } from '../../components/Header';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { VirtualList } from '../../components/VirtualList';
import { useAddresses } from '../../hooks/useAddresses';
import type { RouteProps } from '../../navigation/types';
import { AddressCard } from './AddressCard';

/** Has no empty state, because a buyer always has an address. */
export function AddressesScreen({ navigation }: RouteProps<'Addresses'>): ReactElement {
  const { t } = useTranslation('addresses');
  const query = useAddresses();

  return (
    <Screen
      header={<Header title={t('title')} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={<Button icon="add" label={t('add')} onPress={() => navigation.navigate('AddressForm')} />}
    >
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} imageSize={0} />}>
        {(addresses) => (
          <VirtualList
            data={addresses}
            keyExtractor={(address) => address.id}
            renderItem={({ item, index }) => (
              <AddressCard address={item} isDefault={index === 0} canDelete={addresses.length > 1} />
            )}
            ListHeaderComponent={GroupGap}
            ItemSeparatorComponent={GroupGap}
            ListFooterComponent={GroupGap}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
