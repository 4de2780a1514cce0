import { formatRupeesExact, formatWholeNumber } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareIconButton } from '../../components/ShareIconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useShareExport } from '../../hooks/useInvoices';
import type { Schema } from '../../services/api/types';
import { ReportRow } from './ReportRow';

export function MonthRow({ month: summary }: { month: Schema<'InvoiceMonth'> }): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const { month, invoiceCount, missingCount, totalPaise, taxPaise } = summary;
  const monthName = useFormatters().formatMonth(`${month}-01`);
  const shareAction = useShareExport({ month });

  return (
    <ReportRow
      title={monthName}
      subtitle={t('invoiceCount', { count: invoiceCount, countText: formatWholeNumber(invoiceCount) })}
      amount={formatRupeesExact(totalPaise)}
      amountCaption={t('tax', { amount: formatRupeesExact(taxPaise) })}
      warning={missingCount > 0 ? t('missingCount', { count: missingCount }) : undefined}
      action={
        invoiceCount > 0 && <ShareIconButton label={t('export.action', { period: monthName })} {...shareAction} />
      }
      onPress={() => navigation.navigate('InvoiceMonth', { month })}
    />
  );
}
