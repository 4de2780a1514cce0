import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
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
  const runAction = useConfirmedAction('seller');
  const acceptance = useAcceptSubOrder(order.id);
  const delivery = useDeliverSubOrder(order.id);

  function acceptOrder(): void {
    void runAction({ sendRequest: () => acceptance.mutateAsync(), successMessage: t('accept.done') });
  }

  function markDelivered(): void {
    void runAction({
      confirmation: { title: t('deliver.title'), message: t('deliver.message'), confirmLabel: t('deliver.confirm') },
      sendRequest: () => delivery.mutateAsync(),
      successMessage: t('deliver.done'),
    });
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
          onPress={acceptOrder}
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
