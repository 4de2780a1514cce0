import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useSession } from '../../context/SessionContext';
import { useTickets } from '../../hooks/useTickets';
import type { RouteProps } from '../../navigation/types';
import { TicketRow } from './TicketRow';

export function TicketsScreen({ navigation }: RouteProps<'Tickets'>): ReactElement {
  const { t } = useTranslation('support');
  const isBuyer = useSession().user?.role === 'buyer';
  const query = useTickets();
  const isEmpty = query.data?.pages[0]?.items.length === 0;
  const createAction = { label: t('list.create'), onPress: () => navigation.navigate('TicketCreate') };

  return (
    <Screen
      header={<Header title={t('list.title')} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        !isEmpty && (
          <Button variant={query.isLoadingError ? 'tinted' : 'primary'} icon="create-outline" {...createAction} />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <TicketRow ticket={item} onPress={() => navigation.navigate('Ticket', { ticketId: item.id })} />
        )}
        empty={
          <EmptyState
            image="earMuffs"
            title={t('list.emptyTitle')}
            message={t(isBuyer ? 'list.buyerEmptyMessage' : 'list.sellerEmptyMessage')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
