import { formatRupees, getTradeName, INVOICEABLE_STATUSES, isSubOrderActive } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useNetworkStatus } from '../../context/NetworkContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCancelSubOrder } from '../../hooks/useCancelSubOrder';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useShareInvoice } from '../../hooks/useInvoices';
import type { Schema } from '../../services/api/types';

type SubOrder = Schema<'SubOrder'>;

function InvoiceButton({ subOrderId, invoiceNo }: { subOrderId: string; invoiceNo: string }): ReactElement {
  const { t } = useTranslation('orders');
  const { share, isSharing } = useShareInvoice(subOrderId, { invoiceNo });
  return (
    <Button
      variant="tinted"
      icon="download-outline"
      label={t('shipment.invoice')}
      isLoading={isSharing}
      onPress={share}
    />
  );
}

function CancelButton({ subOrder }: { subOrder: SubOrder }): ReactElement {
  const { t } = useTranslation('orders');
  const { isOffline } = useNetworkStatus();
  const runAction = useConfirmedAction('orders');
  const cancellation = useCancelSubOrder(subOrder.id);

  function cancelShipment(): void {
    void runAction({
      confirmation: {
        title: t('cancel.title'),
        message: t('cancel.message', {
          seller: getTradeName(subOrder.seller.legalName),
          amount: formatRupees(subOrder.totalPaise),
        }),
        confirmLabel: t('cancel.confirm'),
        cancelLabel: t('cancel.keep'),
        isDestructive: true,
      },
      sendRequest: () => cancellation.mutateAsync(),
      successMessage: t('cancel.done'),
    });
  }

  return (
    <Button
      variant="outline"
      label={t('cancel.action')}
      isDisabled={isOffline}
      isLoading={cancellation.isPending}
      onPress={cancelShipment}
    />
  );
}

export function ShipmentActions({ orderId, subOrder }: { orderId: string; subOrder: SubOrder }): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const { id: subOrderId, status, invoice } = subOrder;

  return (
    <>
      {!invoice && INVOICEABLE_STATUSES.includes(status) && (
        <AppText variant="small" color="textSecondary">
          {t('shipment.invoiceAwaited')}
        </AppText>
      )}
      <ButtonRow>
        {invoice && <InvoiceButton subOrderId={subOrderId} invoiceNo={invoice.invoiceNo} />}
        {status === 'placed' && <CancelButton subOrder={subOrder} />}
        {isSubOrderActive(status) && (
          <Button
            variant="outline"
            label={t('report.title')}
            onPress={() => navigation.navigate('ReportProblem', { orderId, subOrderId })}
          />
        )}
      </ButtonRow>
    </>
  );
}
