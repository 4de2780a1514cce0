import { formatRupeesExact, getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { ShareIconButton } from '../../components/ShareIconButton';
import { ListSkeleton } from '../../components/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useInvoiceMonths, usePurchases, useShareInvoice } from '../../hooks/useInvoices';
import { useRefreshQueries } from '../../hooks/useRefreshQueries';
import type { RouteProps } from '../../navigation/types';
import type { Schema } from '../../services/api/types';
import { ExportFooter } from './ExportFooter';
import { PeriodSummary } from './PeriodSummary';
import { ReportRow } from './ReportRow';

function InvoiceButton({ subOrderId, invoiceNo }: { subOrderId: string; invoiceNo: string }): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <ShareIconButton label={t('downloadInvoice', { invoiceNo })} {...useShareInvoice(subOrderId, { invoiceNo })} />
  );
}

function PurchaseRow({ purchase }: { purchase: Schema<'Purchase'> }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { id, orderId, invoiceNo } = purchase;

  return (
    <ReportRow
      title={getTradeName(purchase.sellerName)}
      subtitle={`${invoiceNo ?? purchase.reference} · ${formatDate(purchase.date)}`}
      amount={formatRupeesExact(purchase.totalPaise)}
      amountCaption={t('tax', { amount: formatRupeesExact(purchase.taxPaise) })}
      warning={invoiceNo === null ? t('missing') : undefined}
      action={
        invoiceNo === null ? (
          <Icon name="time-outline" color="textSecondary" />
        ) : (
          <InvoiceButton subOrderId={id} invoiceNo={invoiceNo} />
        )
      }
      onPress={() => navigation.navigate('Order', { orderId })}
    />
  );
}

export function InvoiceMonthScreen({ route, navigation }: RouteProps<'InvoiceMonth'>): ReactElement {
  const { t } = useTranslation('reports');
  const { month } = route.params;
  const monthName = useFormatters().formatMonth(`${month}-01`);
  const query = usePurchases(month);
  const refreshInvoices = useRefreshQueries(['invoices']);
  const totals = useInvoiceMonths().data?.find((item) => item.month === month);

  return (
    <Screen
      header={<Header title={t('monthTitle', { month: monthName })} />}
      footer={totals && totals.invoiceCount > 0 && <ExportFooter period={{ month }} periodName={monthName} />}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <PagedList
        query={query}
        onRefresh={refreshInvoices}
        header={
          totals && (
            <>
              <PeriodSummary periodName={monthName} totals={totals} />
              <SectionLabel title={t('shipments')} />
              <Divider />
            </>
          )
        }
        renderItem={({ item }) => <PurchaseRow purchase={item} />}
        skeleton={<ListSkeleton imageSize={0} />}
        empty={
          <EmptyState
            image="bin"
            title={t('emptyMonth.title')}
            action={{ label: t('emptyMonth.action'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
