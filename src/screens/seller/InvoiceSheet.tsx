import { isInvoiceNumber, MAX_UPLOAD_BYTES, normalizeTypedText, toIstDate } from '@dhuri/domain';
import { useField, useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';
import { AppText } from '../../components/AppText';
import { FileCard } from '../../components/attachments/FileCard';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { FormDateField, FormTextField } from '../../components/form/FormFields';
import { FormSheet } from '../../components/form/FormSheet';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useNetworkStatus } from '../../context/NetworkContext';
import type { SellerOrder } from '../../hooks/useSellerOrders';
import { i18next } from '../../i18n';
import type { LocalFile } from '../../services/device/DeviceServices';
import { choiceSchema, createFieldSchema } from '../../utils/fieldSchemas';
import { formatFileSize, guessFileKind } from '../../utils/files';
import { useInvoiceUpload, type InvoiceValues } from './useInvoiceUpload';

const MAX_SIZE = formatFileSize(MAX_UPLOAD_BYTES);

function getFileError(file: LocalFile | null | undefined): string | null {
  if (!file) return i18next.t('seller:invoice.fileMissing');
  if (guessFileKind(file) !== 'pdf') return i18next.t('seller:errors.unsupported_file_type');
  return file.sizeBytes > MAX_UPLOAD_BYTES ? i18next.t('seller:invoice.fileTooLarge', { maxSize: MAX_SIZE }) : null;
}

const invoiceSchema = object({
  file: mixed<LocalFile>()
    .nullable()
    .test((file, context) => {
      const message = getFileError(file);
      return message === null || context.createError({ message });
    }),
  invoiceNo: createFieldSchema((text) =>
    isInvoiceNumber(normalizeTypedText(text)) ? null : i18next.t('seller:invoice.numberInvalid'),
  ),
  invoiceDate: choiceSchema,
});

function PdfField(): ReactElement {
  const { t } = useTranslation('seller');
  const { pickers } = useDeviceServices();
  const [{ value: file }, { error, touched }, { setValue }] = useField<LocalFile | null>('file');

  async function pickFile(): Promise<void> {
    try {
      const [pickedFile] = await pickers.pickFiles({ contentTypes: ['application/pdf'], allowsMultiple: false });
      if (pickedFile) await setValue(pickedFile);
    } catch {
      showToast({ tone: 'danger', message: t('invoice.pickerFailed') });
    }
  }

  return (
    <Field
      label={t('invoice.file')}
      hint={t('invoice.fileHint', { maxSize: MAX_SIZE })}
      error={touched || file ? error : undefined}
    >
      {file ? (
        <FileCard
          kind="pdf"
          name={file.name}
          status={
            <AppText variant="small" color="textSecondary">
              {formatFileSize(file.sizeBytes)}
            </AppText>
          }
          trailing={
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('invoice.removeFile')}
              onPress={() => setValue(null)}
            />
          }
        />
      ) : (
        <Button variant="tinted" icon="document-attach-outline" label={t('invoice.chooseFile')} onPress={pickFile} />
      )}
    </Field>
  );
}

/** Stays enabled offline, because the invoice is queued. */
function QueueButton(): ReactElement {
  const { t } = useTranslation('seller');
  const { isSubmitting, status, handleSubmit } = useFormikContext();
  const { isOffline } = useNetworkStatus();

  return (
    <>
      {status ? <Notice tone="danger" message={status} /> : null}
      {isOffline && <Notice icon="cloud-offline-outline" message={t('invoice.offline')} />}
      <Button label={t('invoice.submit')} isLoading={isSubmitting} onPress={handleSubmit} />
    </>
  );
}

export function InvoiceSheet({
  order,
  ...sheetProps
}: {
  order: SellerOrder;
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('seller');
  const { queuedValues, queueInvoice } = useInvoiceUpload(order.id);
  const today = toIstDate(new Date());
  const { invoiceNo = '', invoiceDate = today } = order.invoice ?? {};

  return (
    <FormSheet<InvoiceValues>
      {...sheetProps}
      title={t(order.invoice ? 'invoice.replace' : 'invoice.upload')}
      subtitle={t(order.invoice ? 'invoice.replaceSubtitle' : 'invoice.uploadSubtitle')}
      initialValues={queuedValues ?? { file: null, invoiceNo, invoiceDate }}
      validationSchema={invoiceSchema}
      getErrorMessage={() => t('invoice.fileUnreadable')}
      onSubmit={queueInvoice}
    >
      <PdfField />
      <FormTextField
        name="invoiceNo"
        label={t('invoice.number')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormDateField
        name="invoiceDate"
        label={t('invoice.date')}
        minimumDate={toIstDate(new Date(order.orderedAt))}
        maximumDate={today}
      />
      <QueueButton />
    </FormSheet>
  );
}
