import { formatRupees, formatRupeesExact, formatWholeNumber, getCartExpectation } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Sheet } from '../../components/Sheet';
import { spacing, type ColorName } from '../../constants/theme';
import type { CheckoutInput } from '../../hooks/usePlaceOrder';
import type { Schema } from '../../services/api/types';
import { hasOrderableLine } from '../../services/offline/cartView';
import { bindMeasurements } from '../../utils/bindMeasurements';
import type { PriceChangeReview } from './useCheckoutSubmission';

type ChangedLine = Schema<'PriceChange'>['lines'][number];

interface ChangeRowProps {
  label: string;
  value: string;
  /** Null for something that the buyer had not seen. */
  previousValue: string | null;
  differencePaise: number;
  isTotal?: boolean;
}

function ChangeRow({ label, value, previousValue, differencePaise, isTotal }: ChangeRowProps): ReactElement {
  const { t } = useTranslation('cart');
  const color: ColorName = differencePaise === 0 ? 'text' : differencePaise > 0 ? 'pending' : 'success';
  return (
    <View accessible style={styles.row}>
      <AppText variant={isTotal ? 'heading' : 'smallMedium'} style={styles.label}>
        {label}
      </AppText>
      <View>
        <AppText variant={isTotal ? 'heading' : 'strong'} color={color} align="right">
          {value}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="right">
          {previousValue === null ? t('priceChange.added') : t('priceChange.was', { value: previousValue })}
        </AppText>
      </View>
    </View>
  );
}

function LineChangeRow({ line: { name, expected, current } }: { line: ChangedLine }): ReactElement {
  const { t } = useTranslation('cart');
  const formatLine = (price: ChangedLine['current']): string | null =>
    price && t('priceChange.lineAmount', { qty: formatWholeNumber(price.qty), price: formatRupees(price.unitPaise) });
  return (
    <ChangeRow
      label={name ? bindMeasurements(name) : t('priceChange.unknownLine')}
      value={formatLine(current) ?? t('priceChange.leftOut')}
      previousValue={formatLine(expected)}
      differencePaise={current && expected ? current.unitPaise - expected.unitPaise : 0}
    />
  );
}

function AmountChangeRow({
  paise,
  expectedPaise,
  ...rowProps
}: {
  label: string;
  paise: number;
  expectedPaise: number;
  isTotal?: boolean;
}): ReactElement | null {
  if (paise === expectedPaise && !rowProps.isTotal) return null;
  return (
    <ChangeRow
      {...rowProps}
      value={formatRupeesExact(paise)}
      previousValue={formatRupeesExact(expectedPaise)}
      differencePaise={paise - expectedPaise}
    />
  );
}

interface PriceChangeSheetProps {
  review: PriceChangeReview;
  onConfirm: (input: CheckoutInput) => void;
  onBackToCart: () => void;
}

/** Opens when it mounts. */
export function PriceChangeSheet({
  review: { change, input },
  onConfirm,
  onBackToCart,
}: PriceChangeSheetProps): ReactElement {
  const { t } = useTranslation(['cart', 'common']);
  const [isOpen, setIsOpen] = useState(true);
  const { cart } = change;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title={t('priceChange.title')}
      subtitle={t('priceChange.subtitle')}
    >
      {change.lines.map((line) => (
        <LineChangeRow key={line.id} line={line} />
      ))}
      <AmountChangeRow
        label={t('common:totals.shipping')}
        paise={cart.shippingPaise}
        expectedPaise={change.expectedShippingPaise}
      />
      <AmountChangeRow label={t('priceChange.gst')} paise={cart.taxPaise} expectedPaise={change.expectedTaxPaise} />
      <Divider />
      <AmountChangeRow
        label={t('priceChange.newTotal')}
        paise={cart.totalPaise}
        expectedPaise={change.expectedTotalPaise}
        isTotal
      />
      <View style={styles.actions}>
        {hasOrderableLine(cart) && (
          <Button
            label={t('priceChange.confirm', { amount: formatRupees(cart.totalPaise) })}
            onPress={() => onConfirm({ ...input, ...getCartExpectation(cart) })}
          />
        )}
        <Button variant="plain" label={t('checkout.backToCart')} onPress={onBackToCart} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  label: { flex: 1 },
  actions: { gap: spacing.xs },
});
