import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { Header } from '../../components/Header';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { VirtualList } from '../../components/VirtualList';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCredit } from '../../hooks/useCredit';
import { DueRow } from './CreditRows';

/** Every unpaid shipment. The credit statement shows only the first few. */
export function CreditDuesScreen(): ReactElement {
  const { t } = useTranslation('account');
  const bottomInset = useBottomInset();
  const query = useCredit();

  return (
    <Screen header={<Header title={t('credit.dues')} />} background="surface" dataUpdatedAt={query.dataUpdatedAt}>
      <QueryContent query={query}>
        {({ dues }) => (
          <VirtualList
            data={dues}
            keyExtractor={(due) => due.subOrderId}
            renderItem={({ item }) => <DueRow due={item} />}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={{ paddingBottom: bottomInset }}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
