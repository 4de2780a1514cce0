import { formatRupeesExact, getTradeName } from '@dhuri/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { LedgerSummary, type LedgerSummaryProps } from '../../components/LedgerSummary';
import { Touchable } from '../../components/Touchable';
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

interface CreditRowProps extends LedgerSummaryProps {
  icon?: ComponentProps<typeof IconCircle>;
  /** The order that a press opens. A repayment has none. */
  orderId: string | null;
  /** A third line, at the full width. */
  note?: string | null;
}

function CreditRow({ icon, orderId, note, ...summary }: CreditRowProps): ReactElement {
  const navigation = useAppNavigation();
  const content = (
    <>
      {icon && <IconCircle {...icon} />}
      <View style={styles.summary}>
        <LedgerSummary {...summary} />
        {note ? (
          <AppText variant="small" color="textSecondary">
            {note}
          </AppText>
        ) : null}
      </View>
    </>
  );

  if (orderId === null)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable feedback="highlight" onPress={() => navigation.navigate('Order', { orderId })} style={styles.row}>
      {content}
    </Touchable>
  );
}

export function DueRow({ due }: { due: Schema<'CreditDue'> }): ReactElement {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const { dueDate, isOverdue } = due;

  return (
    <CreditRow
      orderId={due.orderId}
      title={t('credit.entries.reservation', { reference: due.reference })}
      subtitle={getTradeName(due.sellerName)}
      amount={formatRupeesExact(due.outstandingPaise)}
      amountCaption={
        dueDate ? t(isOverdue ? 'credit.wasDue' : 'credit.due', { date: formatDate(dueDate) }) : t('credit.notDue')
      }
      amountCaptionColor={isOverdue ? 'danger' : undefined}
    />
  );
}

export function EntryRow({ entry }: { entry: CreditEntry }): ReactElement {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const { kind, reference, sellerName, note, amountPaise } = entry;
  const isDebit = kind === 'reservation';

  return (
    <CreditRow
      icon={ENTRY_ICONS[kind]}
      orderId={entry.orderId}
      title={t(`credit.entries.${kind}`, { reference })}
      subtitle={formatDate(entry.at)}
      note={sellerName ? getTradeName(sellerName) : note}
      amount={formatRupeesExact(isDebit ? amountPaise : -amountPaise)}
      amountColor={isDebit ? 'text' : 'success'}
      amountCaption={t('credit.balance', { amount: formatRupeesExact(entry.balancePaise) })}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  summary: { flex: 1, gap: spacing.xs / 2 },
});
