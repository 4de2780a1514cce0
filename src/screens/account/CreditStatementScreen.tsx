import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { LedgerSkeleton } from '../../components/LedgerSkeleton';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCredit } from '../../hooks/useCredit';
import { useCreditEntries } from '../../hooks/useCreditEntries';
import { CreditCard, type CreditCardProps } from './CreditCard';
import { DueRow, EntryRow } from './CreditRows';

const PREVIEW_DUE_COUNT = 4;

function StatementHeader({ account, dues }: CreditCardProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const seeAllAction = { label: t('common:actions.seeAll'), onPress: () => navigation.navigate('CreditDues') };

  return (
    <>
      <CreditCard account={account} dues={dues} />
      <AppText variant="small" color="textSecondary" style={styles.note}>
        {t('credit.termsNote', { dayCount: account.creditDays })}
      </AppText>
      {dues.length > 0 && (
        <>
          <SectionLabel title={t('credit.dues')} action={dues.length > PREVIEW_DUE_COUNT ? seeAllAction : undefined} />
          <Group hasDividers>
            {dues.slice(0, PREVIEW_DUE_COUNT).map((due) => (
              <DueRow key={due.subOrderId} due={due} />
            ))}
            <ListRow
              icon="headset-outline"
              title={t('credit.repay')}
              onPress={() =>
                navigation.navigate('TicketCreate', { topic: 'order_issue', message: t('credit.repayMessage') })
              }
            />
          </Group>
        </>
      )}
      <SectionLabel title={t('credit.statement')} />
      <Divider />
    </>
  );
}

function Statement({ onRefresh, ...credit }: CreditCardProps & { onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation('account');
  const query = useCreditEntries();

  return (
    <PagedList
      query={query}
      header={<StatementHeader {...credit} />}
      renderItem={({ item }) => <EntryRow entry={item} />}
      empty={
        <Group>
          <ListRow icon="cart-outline" title={t('credit.noEntriesTitle')} subtitle={t('credit.noEntriesMessage')} />
        </Group>
      }
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
    />
  );
}

export function CreditStatementScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const query = useCredit();
  const requestCredit = () =>
    navigation.navigate('TicketCreate', { topic: 'order_issue', message: t('credit.requestMessage') });

  return (
    <Screen header={<Header title={t('credit.title')} />} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryContent query={query} skeleton={<LedgerSkeleton />}>
        {({ account, dues }) =>
          account ? (
            <Statement account={account} dues={dues} onRefresh={query.refetch} />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <EmptyState
                image="palletTruck"
                title={t('credit.noAccountTitle')}
                message={t('credit.noAccountMessage')}
                action={{ label: t('credit.request'), onPress: requestCredit }}
              />
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
