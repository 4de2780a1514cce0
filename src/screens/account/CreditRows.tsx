import { formatRupeesExact, getTradeName } from '@dhuri/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { colors, spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CreditEntry } from '../../hooks/useCreditEntries';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';

const ENTRY_ICONS: Record<CreditEntry['kind'], ComponentProps<typeof IconCircle>> = {
  reservation: { icon: 'cube-outline' },
  release: { icon: 'arrow-undo-outline', tone: 'success' },
  repayment: { icon: 'checkmark', tone: 'success' },
};

export function DueRow({ due }: { due: Schema<'CreditDue'> }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { orderId, dueDate, isOverdue } = due;

  return (
    <ListRow
      title={t('credit.entries.reservation', { reference: due.reference })}
      subtitle={getTradeName(due.sellerName)}
      trailing={
        <View style={styles.amounts}>
          <AppText variant="strong" isTabular>
            {formatRupeesExact(due.outstandingPaise)}
          </AppText>
          <AppText variant={isOverdue ? 'smallStrong' : 'small'} color={isOverdue ? 'danger' : 'textSecondary'}>
            {dueDate
              ? t(isOverdue ? 'credit.wasDue' : 'credit.due', { date: formatDate(dueDate) })
              : t('credit.notDue')}
          </AppText>
        </View>
      }
      onPress={() => navigation.navigate('Order', { orderId })}
    />
  );
}

export function EntryRow({ entry }: { entry: CreditEntry }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { kind, orderId, reference } = entry;
  const isDebit = kind === 'reservation';

  return (
    <View style={styles.entry}>
      <ListRow
        leading={<IconCircle {...ENTRY_ICONS[kind]} />}
        title={t(`credit.entries.${kind}`, { reference })}
        subtitle={[formatDate(entry.at), entry.sellerName ? getTradeName(entry.sellerName) : entry.note]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          <View style={styles.amounts}>
            <AppText variant="strong" color={isDebit ? 'text' : 'success'} isTabular>
              {formatRupeesExact(isDebit ? entry.amountPaise : -entry.amountPaise)}
            </AppText>
            <AppText variant="caption" color="textSecondary" isTabular>
              {t('credit.balance', { amount: formatRupeesExact(entry.balancePaise) })}
            </AppText>
          </View>
        }
        onPress={orderId ? () => navigation.navigate('Order', { orderId }) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { backgroundColor: colors.surface },
  amounts: { alignItems: 'flex-end', gap: spacing.xs / 2 },
});
