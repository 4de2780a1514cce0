import { formatRupees, formatWholeNumber } from '@dhuri/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { sizes, spacing, type ColorName } from '../../constants/theme';
import { useCartQueueState, useIsCartSyncDelayed } from '../../hooks/useCartQueue';
import { useFormatters } from '../../hooks/useFormatters';
import type { CartLineView } from '../../services/offline/cartView';

/** The next price tier is worth a mention once the quantity reaches this share of its minimum. */
const TIER_HINT_FRACTION = 0.5;

interface CartLineMessageProps {
  line: CartLineView;
  /** The user has just asked for more than the stock. */
  hasExceededStock: boolean;
  onSetQuantity: (qty: number) => void;
}

function Message({
  icon,
  color,
  text,
  children,
}: {
  icon: IconName;
  color: ColorName;
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size={sizes.iconSmall} />
      <AppText aria-live="polite" variant="captionStrong" color={color} style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

/** Shows the most important thing to know about a product line, if there is any. */
export function CartLineMessage({ line, hasExceededStock, onSetQuantity }: CartLineMessageProps): ReactElement | null {
  const { t } = useTranslation('cart');
  const { getUnitName } = useFormatters();
  const isSyncDelayed = useIsCartSyncDelayed();
  const wasReduced = useCartQueueState(({ refusals }) =>
    refusals.some((refusal) => refusal.productId === line.id && refusal.availableQty === line.qty),
  );
  const { qty, stock, issue } = line;

  if (issue === 'unavailable') return <Message icon="alert-circle" color="danger" text={t('line.unavailable')} />;
  if (stock === 0) return <Message icon="alert-circle" color="danger" text={t('line.outOfStock')} />;
  if (stock !== null && (issue === 'insufficient_stock' || hasExceededStock || (wasReduced && qty === stock))) {
    const values = { qty: formatWholeNumber(stock) };
    return (
      <Message icon="alert-circle" color={issue ? 'danger' : 'pending'} text={t('line.onlyInStock', values)}>
        {issue && (
          <Button
            variant="tinted"
            size="small"
            label={t('line.reduceTo', values)}
            onPress={() => onSetQuantity(stock)}
          />
        )}
      </Message>
    );
  }
  if (line.isPending && isSyncDelayed)
    return <Message icon="cloud-upload-outline" color="textSecondary" text={t('line.pending')} />;

  const nextTier = line.priceTiers.find((tier) => tier.minQty > qty && tier.unitPaise < line.unitPaise);
  if (!nextTier || qty < nextTier.minQty * TIER_HINT_FRACTION || nextTier.minQty > (stock ?? 0)) return null;
  const text = t('line.nextTier', {
    price: formatRupees(nextTier.unitPaise),
    unit: getUnitName(line.unit),
    qty: formatWholeNumber(nextTier.minQty),
  });
  return <Message icon="pricetag-outline" color="success" text={text} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
