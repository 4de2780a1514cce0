import { formatRupees } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusPill } from '../../../components/StatusPill';
import { spacing } from '../../../constants/theme';
import type { Schema } from '../../../services/api/types';
import { getReorderStatus } from './reorderChanges';

/** What has changed in price, stock or availability since the last purchase. */
export function ChangePills({ item }: { item: Schema<'ReorderItem'> }): ReactElement {
  const { t } = useTranslation('catalog');
  const status = getReorderStatus(item);
  if (!status.isAvailable) return <StatusPill tone="danger" label={t(`buyAgain.unavailable.${status.reason}`)} />;

  const { priceChangePaise, product } = status;
  // A smaller quantity can fall into a more expensive tier, so it is not labelled as the same price.
  const isStockShort = product.stock < item.lastPurchase.qty;
  const amount = formatRupees(Math.abs(priceChangePaise));
  return (
    <View style={styles.row}>
      {priceChangePaise > 0 && <StatusPill tone="pending" label={t('buyAgain.priceUp', { amount })} />}
      {priceChangePaise < 0 && <StatusPill tone="success" label={t('buyAgain.priceDown', { amount })} />}
      {priceChangePaise === 0 && !isStockShort && <StatusPill tone="neutral" label={t('buyAgain.samePrice')} />}
      {isStockShort && <StatusPill tone="pending" label={t('stock.only', { count: product.stock })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
