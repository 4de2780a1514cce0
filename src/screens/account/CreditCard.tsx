import { formatRupees, sumValues } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountCard } from '../../components/AmountCard';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';

type Credit = Schema<'Credit'>;

export interface CreditCardProps {
  account: NonNullable<Credit['account']>;
  dues: Credit['dues'];
}

function findNextDue(dues: Credit['dues']): { date: string; amountPaise: number } | undefined {
  const [date] = dues.flatMap((due) => due.dueDate ?? []).sort();
  if (date === undefined) return undefined;
  return {
    date,
    amountPaise: sumValues(dues.filter((due) => due.dueDate === date).map((due) => due.outstandingPaise)),
  };
}

export function CreditCard({ account, dues }: CreditCardProps): ReactElement {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const { limitPaise, usedPaise, availablePaise, overduePaise, creditDays } = account;
  const nextDue = findNextDue(dues);
  const usage = t('credit.usage', { used: formatRupees(usedPaise), limit: formatRupees(limitPaise) });

  return (
    <AmountCard
      label={t('credit.available')}
      qualifier={t('credit.terms', { dayCount: creditDays })}
      amount={formatRupees(availablePaise)}
    >
      <ProgressBar
        fraction={usedPaise / Math.max(limitPaise, 1)}
        label={t('credit.used')}
        color="accent"
        trackColor="surfaceOnBrand"
      />
      <View style={styles.usageRow}>
        <AppText variant="caption" color="textInverse">
          {usage}
        </AppText>
        {overduePaise > 0 ? (
          <StatusPill tone="danger" label={t('credit.overdueAmount', { amount: formatRupees(overduePaise) })} />
        ) : (
          nextDue && (
            <AppText variant="caption" color="textInverse">
              {t('credit.nextDue', { amount: formatRupees(nextDue.amountPaise), date: formatDate(nextDue.date) })}
            </AppText>
          )
        )}
      </View>
    </AmountCard>
  );
}

const styles = StyleSheet.create({
  usageRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
});
