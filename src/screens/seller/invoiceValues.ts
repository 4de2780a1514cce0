import { formatPhone, formatRupeesExact, formatWholeNumber, getStateTaxName, STATE_NAMES } from '@dhuri/domain';
import type { TFunction } from 'i18next';
import type { OrderLine } from '../../components/shipment/LineSummary';
import type { SellerOrder } from '../../hooks/useSellerOrders';
import type { Schema } from '../../services/api/types';

/** A value that the seller copies into its billing software. */
export interface CopyableValue {
  label: string;
  text: string;
  /** Replaces `text` on the clipboard. */
  clipboardText?: string;
}

/** Billing software takes an amount without the rupee sign and digit grouping. */
function createAmountValue(label: string, paise: number): CopyableValue {
  const text = formatRupeesExact(paise);
  return { label, text, clipboardText: text.replace(/[₹,]/g, '') };
}

/** State names stay in English, as the GST portal lists them. */
function formatInvoiceAddress({ line1, city, pincode, stateCode }: Schema<'PostalAddress'>): string {
  return `${line1}, ${city}, ${STATE_NAMES[stateCode]} ${pincode}`;
}

export function getLineValues(
  t: TFunction<'seller'>,
  line: OrderLine,
  order: SellerOrder,
  unitName: string,
): CopyableValue[] {
  const halfRatePct = line.gstRatePct / 2;
  const taxValues =
    order.taxSplit === 'inter'
      ? [createAmountValue(`IGST ${line.gstRatePct}%`, line.igstPaise)]
      : [
          createAmountValue(`CGST ${halfRatePct}%`, line.cgstPaise),
          createAmountValue(`${getStateTaxName(order.deliveryAddress.stateCode)} ${halfRatePct}%`, line.sgstPaise),
        ];
  return [
    { label: t('values.hsn'), text: line.hsn },
    {
      label: t('values.quantity'),
      text: `${formatWholeNumber(line.qty)} ${unitName}`,
      clipboardText: String(line.qty),
    },
    createAmountValue(t('values.unitPrice'), line.unitPaise),
    createAmountValue(t('values.taxableValue'), line.taxablePaise),
    ...taxValues,
  ];
}

export function getBillingValues(
  t: TFunction<'seller'>,
  { buyer, deliveryAddress, poNumber }: SellerOrder,
): CopyableValue[] {
  const { stateCode } = deliveryAddress;
  return [
    { label: t('values.legalName'), text: buyer.legalName },
    { label: t('values.gstin'), text: buyer.gstin },
    { label: t('values.billingAddress'), text: formatInvoiceAddress(buyer.billingAddress) },
    { label: t('values.placeOfSupply'), text: `${stateCode}-${STATE_NAMES[stateCode]}` },
    ...(poNumber ? [{ label: t('values.poNumber'), text: poNumber }] : []),
  ];
}

export function getDeliveryValues(
  t: TFunction<'seller'>,
  { deliveryAddress, contactName, contactPhone }: SellerOrder,
): CopyableValue[] {
  return [
    { label: t('values.deliveryAddress'), text: formatInvoiceAddress(deliveryAddress) },
    ...(contactName ? [{ label: t('values.contactName'), text: contactName }] : []),
    ...(contactPhone
      ? [{ label: t('values.contactPhone'), text: formatPhone(contactPhone), clipboardText: contactPhone }]
      : []),
  ];
}
