import { INVOICEABLE_STATUSES } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { UploadCard } from '../../components/attachments/UploadCard';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { ShareIconButton } from '../../components/ShareIconButton';
import { spacing } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useShareInvoice } from '../../hooks/useInvoices';
import type { SellerOrder } from '../../hooks/useSellerOrders';
import type { Schema } from '../../services/api/types';
import { toApiError } from '../../services/offline/uploadTypes';
import { InvoiceSheet } from './InvoiceSheet';
import { useInvoiceUpload } from './useInvoiceUpload';

interface VersionRowProps {
  subOrderId: string;
  invoice: Schema<'InvoiceVersion'>;
  isCurrent: boolean;
}

function VersionRow({ subOrderId, invoice, isCurrent }: VersionRowProps): ReactElement {
  const { t } = useTranslation('seller');
  const { formatFullDate, formatDateTime } = useFormatters();
  const shareAction = useShareInvoice(subOrderId, invoice);

  return (
    <ListRow
      leading={<IconCircle icon="document-text-outline" tone={isCurrent ? 'success' : 'neutral'} />}
      title={invoice.invoiceNo}
      subtitle={
        isCurrent
          ? t('invoice.current', { date: formatFullDate(invoice.invoiceDate) })
          : t('invoice.replaced', { time: formatDateTime(invoice.uploadedAt) })
      }
      trailing={
        <ShareIconButton
          label={t('invoice.download', { invoiceNo: invoice.invoiceNo, version: invoice.version })}
          {...shareAction}
        />
      }
    />
  );
}

/** The invoice's versions, its queued upload and the way to add one. Renders nothing while none of them applies. */
export function InvoiceSection({ order }: { order: SellerOrder }): ReactElement | null {
  const { t } = useTranslation('seller');
  const getErrorMessage = useErrorMessage('seller');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { group, upload } = useInvoiceUpload(order.id);
  const canUpload = INVOICEABLE_STATUSES.includes(order.status);
  const hasInvoice = order.invoiceVersions.length > 0;
  if (!canUpload && !hasInvoice && !upload) return null;

  const openSheet = () => setIsSheetOpen(true);
  const replaceAction = { label: t('invoice.replace'), onPress: openSheet };

  return (
    <>
      <SectionLabel
        title={t('invoice.title')}
        action={canUpload && hasInvoice && !upload ? replaceAction : undefined}
      />
      <Group hasDividers>
        {upload && (
          <View style={styles.padded}>
            <UploadCard
              upload={upload}
              group={group}
              failureMessage={upload.failure && getErrorMessage(toApiError(upload.failure))}
            />
            {upload.failure && canUpload && (
              <Button variant="tinted" label={t('invoice.correct')} onPress={openSheet} />
            )}
          </View>
        )}
        {!upload && !hasInvoice && (
          <View style={styles.padded}>
            <AppText variant="small" color="textSecondary">
              {t('invoice.missing')}
            </AppText>
            <Button variant="tinted" icon="cloud-upload-outline" label={t('invoice.upload')} onPress={openSheet} />
          </View>
        )}
        {order.invoiceVersions.map((invoice, index) => (
          <VersionRow key={invoice.version} subOrderId={order.id} invoice={invoice} isCurrent={index === 0} />
        ))}
      </Group>
      <InvoiceSheet order={order} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.lg, gap: spacing.md },
});
