import { normalizeTypedText } from '@dhuri/domain';
import { SELLER_ORDERS_KEY } from '../../hooks/useSellerOrders';
import { useUploads, type UploadGroup } from '../../hooks/useUploads';
import type { Schema } from '../../services/api/types';
import type { LocalFile } from '../../services/device/DeviceServices';
import type { FollowUpRequest, Upload } from '../../services/offline/uploadTypes';

type InvoiceHeading = Omit<Schema<'InvoiceInput'>, 'fileId'>;

export interface InvoiceValues extends InvoiceHeading {
  file: LocalFile | null;
}

interface InvoiceUpload {
  group: UploadGroup;
  /** The invoice that waits in the upload queue, or that the server refused. */
  upload: Upload | undefined;
  queuedValues: InvoiceValues | undefined;
  queueInvoice: (values: InvoiceValues) => Promise<void>;
}

/** An invoice goes through the upload queue, so it is sent when the connection returns, also after a restart. */
export function useInvoiceUpload(subOrderId: string): InvoiceUpload {
  const group = useUploads(`invoice:${subOrderId}`);
  const [upload] = group.uploads;

  async function queueInvoice({ file, invoiceNo, invoiceDate }: InvoiceValues): Promise<void> {
    if (file === null) throw new Error('queueInvoice requires a file');
    const body: InvoiceHeading = { invoiceNo: normalizeTypedText(invoiceNo), invoiceDate };
    const followUp: FollowUpRequest = {
      method: 'POST',
      path: `/seller-orders/${subOrderId}/invoices`,
      body,
      invalidates: [SELLER_ORDERS_KEY],
    };

    if (upload?.uri === file.uri) return group.retryUpload(upload.id, followUp);
    await group.addUpload(file, followUp);
    if (upload) await group.removeUpload(upload.id);
  }

  const queuedValues = upload && { ...(upload.followUp?.body as InvoiceHeading), file: upload };
  return { group, upload, queuedValues, queueInvoice };
}
