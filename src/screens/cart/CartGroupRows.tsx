import { formatRupees, getTradeName, listOrderableLines } from '@dhuri/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider, GroupGap } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { TotalsBreakdown } from '../../components/TotalsBreakdown';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { CartGroupView } from '../../services/offline/cartView';

interface GroupHeaderProps {
  title: string;
  subtitle: string;
  isVerified?: boolean;
  children?: ReactNode;
}

export function GroupHeader({ title, subtitle, isVerified, children }: GroupHeaderProps): ReactElement {
  return (
    <>
      <GroupGap />
      <Divider />
      <View style={styles.header}>
        <View style={styles.tight}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="strong" style={styles.title}>
              {title}
            </AppText>
            {isVerified && <VerifiedBadge />}
          </View>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {children}
      </View>
    </>
  );
}

export function SellerHeader({ group: { seller, eta, shippingRule } }: { group: CartGroupView }): ReactElement {
  const { t } = useTranslation('cart');
  const { getStateName, formatWeekdayDate } = useFormatters();
  const arrival = eta && t('group.arrives', { date: formatWeekdayDate(eta) });

  return (
    <GroupHeader
      title={getTradeName(seller.legalName)}
      subtitle={[getStateName(seller.stateCode), arrival].filter(Boolean).join(' · ')}
      isVerified={seller.isVerified}
    >
      {!shippingRule && (
        <Notice tone="pending" title={t('group.undeliverable')} message={t('group.undeliverableMessage')} />
      )}
    </GroupHeader>
  );
}

export function SellerTotals({
  group,
  deliveryStateCode,
}: {
  group: CartGroupView;
  deliveryStateCode: string;
}): ReactElement {
  const { t } = useTranslation('cart');
  const lines = listOrderableLines(group);
  const { freeShippingGapPaise: gapPaise, subtotalPaise } = group;

  return (
    <>
      <View style={styles.totals}>
        {gapPaise !== null && (
          <View style={styles.progress}>
            <AppText variant="caption" color="textSecondary">
              {t('group.freeShippingGap', { amount: formatRupees(gapPaise) })}
            </AppText>
            <ProgressBar
              fraction={subtotalPaise / (subtotalPaise + gapPaise)}
              label={t('group.freeShippingProgress')}
            />
          </View>
        )}
        {lines.length > 0 && (
          <>
            <Divider />
            <TotalsBreakdown
              totals={group}
              lines={lines}
              deliveryStateCode={deliveryStateCode}
              totalLabel={t('group.total')}
            />
          </>
        )}
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
    backgroundColor: colors.surface,
  },
  tight: { gap: spacing.xs / 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  totals: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    gap: spacing.md,
    backgroundColor: colors.surface,
  },
  progress: { gap: spacing.xs },
});
