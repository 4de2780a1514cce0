import { formatRupeesExact, formatWholeNumber } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountCard } from '../../components/AmountCard';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { spacing } from '../../constants/theme';
import type { Schema } from '../../services/api/types';

export type PeriodTotals = Omit<Schema<'InvoiceMonth'>, 'month'>;

export function PeriodSummary({ periodName, totals }: { periodName: string; totals: PeriodTotals }): ReactElement {
  const { t } = useTranslation('reports');
  const { invoiceCount, missingCount, totalPaise, taxPaise } = totals;

  return (
    <>
      <AmountCard label={t('summary.tax')} qualifier={periodName} amount={formatRupeesExact(taxPaise)}>
        <AppText variant="small" color="textInverseSecondary">
          {t('summary.invoices', {
            count: invoiceCount,
            countText: formatWholeNumber(invoiceCount),
            amount: formatRupeesExact(totalPaise),
          })}
        </AppText>
      </AmountCard>
      {missingCount > 0 && (
        <View style={styles.notice}>
          <Notice tone="pending" message={t('summary.missing', { count: missingCount })} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
