import { formatRupeesExact, formatWholeNumber } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandGradient } from '../../components/BrandGradient';
import { Notice } from '../../components/Notice';
import { radii, spacing } from '../../constants/theme';
import type { Schema } from '../../services/api/types';

export type PeriodTotals = Omit<Schema<'InvoiceMonth'>, 'month'>;

export function PeriodSummary({ periodName, totals }: { periodName: string; totals: PeriodTotals }): ReactElement {
  const { t } = useTranslation('reports');
  const { invoiceCount, missingCount, totalPaise, taxPaise } = totals;

  return (
    <View style={styles.container}>
      <BrandGradient style={styles.card}>
        <View style={styles.titleRow}>
          <AppText variant="sectionLabel" color="textInverseSecondary">
            {t('summary.tax')}
          </AppText>
          <AppText variant="smallStrong" color="textInverse">
            {periodName}
          </AppText>
        </View>
        <AppText variant="amount" color="textInverse">
          {formatRupeesExact(taxPaise)}
        </AppText>
        <AppText variant="small" color="textInverseSecondary">
          {t('summary.invoices', {
            count: invoiceCount,
            countText: formatWholeNumber(invoiceCount),
            amount: formatRupeesExact(totalPaise),
          })}
        </AppText>
      </BrandGradient>
      {missingCount > 0 && <Notice tone="pending" message={t('summary.missing', { count: missingCount })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, gap: spacing.md },
  card: { padding: spacing.lg, gap: spacing.xs, borderRadius: radii.card },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
