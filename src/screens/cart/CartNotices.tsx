import { formatRupees, listOrderableLines } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { spacing } from '../../constants/theme';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useCartQueue, useCartQueueState } from '../../hooks/useCartQueue';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { ApiError } from '../../services/api/ApiError';
import type { CartView } from '../../services/offline/cartView';

const MAX_LISTED_REFUSAL_COUNT = 3;

/** Reports the edits that did not reach the server, or that it refused. */
export function SyncNotices(): ReactElement | null {
  const { t } = useTranslation(['cart', 'common']);
  const getErrorMessage = useErrorMessage('cart');
  const queue = useCartQueue();
  const { isOffline } = useNetworkStatus();
  const isStalled = useCartQueueState((state) => state.hasSyncFailed && state.edits.length > 0) && !isOffline;
  const droppedEdits = useCartQueueState((state) => state.refusals).filter((refusal) => refusal.availableQty === 0);
  if (!isStalled && droppedEdits.length === 0) return null;

  const reasons = droppedEdits.slice(0, MAX_LISTED_REFUSAL_COUNT).map(({ name, code }) => {
    const reason =
      code === 'insufficient_stock'
        ? t('line.outOfStock')
        : getErrorMessage(new ApiError(409, { code, message: code }));
    return name ? `${name}: ${reason}` : reason;
  });
  const unlistedCount = droppedEdits.length - reasons.length;

  return (
    <View style={styles.notices}>
      {isStalled && (
        <Notice
          tone="pending"
          message={t('syncFailed')}
          action={{ label: t('common:actions.retry'), onPress: () => void queue.sync() }}
        />
      )}
      {droppedEdits.length > 0 && (
        <Notice
          tone="danger"
          title={t('refusals.title', { count: droppedEdits.length })}
          message={[...reasons, ...(unlistedCount > 0 ? [t('refusals.more', { count: unlistedCount })] : [])].join(
            '\n',
          )}
          action={{ label: t('dismiss'), onPress: () => queue.store.setState({ refusals: [] }) }}
        />
      )}
    </View>
  );
}

/** Says what the order leaves out, and what the delivery state means for input tax credit. */
export function OrderNotices({ cart }: { cart: CartView }): ReactElement | null {
  const { t } = useTranslation('cart');
  const { getStateName } = useFormatters();
  const excludedCount =
    cart.groups.flatMap((group) => group.lines).length - cart.groups.flatMap(listOrderableLines).length;
  const warning = cart.placeOfSupplyWarning;
  if (excludedCount === 0 && warning === 'none') return null;

  return (
    <View style={styles.notices}>
      {excludedCount > 0 && <Notice icon="cart" message={t('excluded', { count: excludedCount })} />}
      {warning !== 'none' && (
        <Notice
          tone={warning === 'itc_unavailable' ? 'pending' : 'info'}
          message={t(`supply.${warning}`, {
            deliveryState: getStateName(cart.deliveryStateCode),
            buyerState: getStateName(cart.buyerStateCode),
            amount: formatRupees(cart.nonCreditableTaxPaise),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs, gap: spacing.sm },
});
