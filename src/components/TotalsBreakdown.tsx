import { getStateTaxName, type TaxAmounts } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AmountRow } from './AmountRow';

interface TotalsBreakdownProps {
  totals: TaxAmounts & { subtotalPaise: number; shippingPaise: number; totalPaise: number };
  /** Decides between the names SGST and UTGST. */
  deliveryStateCode: string;
  /** When all lines have one GST rate, the tax labels show it. */
  lines?: readonly { gstRatePct: number }[];
  totalLabel?: string;
}

export function TotalsBreakdown({
  totals,
  deliveryStateCode,
  lines = [],
  totalLabel,
}: TotalsBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const [ratePct, ...otherRatesPct] = new Set(lines.map((line) => line.gstRatePct));
  const hasSingleRate = ratePct !== undefined && otherRatesPct.length === 0;
  const taxes = [
    { name: 'CGST', paise: totals.cgstPaise, rateShare: 0.5 },
    { name: getStateTaxName(deliveryStateCode), paise: totals.sgstPaise, rateShare: 0.5 },
    { name: 'IGST', paise: totals.igstPaise, rateShare: 1 },
  ].filter((tax) => tax.paise > 0);

  return (
    <View style={styles.rows}>
      <AmountRow label={t('totals.subtotal')} amount={totals.subtotalPaise} />
      {totals.shippingPaise === 0 ? (
        <AmountRow label={t('totals.shipping')} amount={t('totals.free')} color="success" />
      ) : (
        <AmountRow label={t('totals.shipping')} amount={totals.shippingPaise} />
      )}
      {taxes.map(({ name, paise, rateShare }) => (
        <AmountRow key={name} label={hasSingleRate ? `${name} ${ratePct * rateShare}%` : name} amount={paise} />
      ))}
      <AmountRow label={totalLabel ?? t('totals.total')} amount={totals.totalPaise} isTotal />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
});
