import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { confirmAction } from '../../components/confirmAction';
import { showToast } from '../../components/toast';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAcceptSubOrder, useDeliverSubOrder, type SellerOrder } from '../../hooks/useSellerOrders';
import type { SellerOrderSheet } from './SellerOrderSheets';

interface SellerOrderActionsProps {
  order: SellerOrder;
  onOpenSheet: (sheet: SellerOrderSheet) => void;
}

/** The next steps of a sub-order that is still open. */
export function SellerOrderActions({ order, onOpenSheet }: SellerOrderActionsProps): ReactElement {
  const { t } = useTranslation('seller');
  const { isOffline } = useNetworkStatus();
  const getErrorMessage = useErrorMessage('seller');
  const acceptance = useAcceptSubOrder(order.id);
  const delivery = useDeliverSubOrder(order.id);

  function reportResult(request: Promise<unknown>, successMessage: string): void {
    request.then(
      () => showToast({ message: successMessage }),
      (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    );
  }

  async function markDelivered(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deliver.title'),
      message: t('deliver.message'),
      confirmLabel: t('deliver.confirm'),
    });
    if (isConfirmed) reportResult(delivery.mutateAsync(), t('deliver.done'));
  }

  if (order.status === 'placed') {
    return (
      <ButtonRow>
        <Button
          variant="outline"
          label={t('reject.action')}
          isDisabled={isOffline || acceptance.isPending}
          onPress={() => onOpenSheet('reject')}
        />
        <Button
          label={t('accept.action')}
          isDisabled={isOffline}
          isLoading={acceptance.isPending}
          onPress={() => reportResult(acceptance.mutateAsync(), t('accept.done'))}
        />
      </ButtonRow>
    );
  }
  if (order.status === 'accepted') {
    return (
      <Button icon="cube-outline" label={t('ship.action')} isDisabled={isOffline} onPress={() => onOpenSheet('ship')} />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('update.action')}
        isDisabled={isOffline || delivery.isPending}
        onPress={() => onOpenSheet('update')}
      />
      <Button
        label={t('deliver.action')}
        isDisabled={isOffline}
        isLoading={delivery.isPending}
        onPress={markDelivered}
      />
    </ButtonRow>
  );
}
