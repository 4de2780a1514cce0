import { buffer } from 'node:stream/consumers';
import {
  formatRupeesExact,
  formatWholeNumber,
  getStateTaxName,
  STATE_NAMES,
  sumTaxAmounts,
  toIstDate,
} from '@dhuri/domain';
import PDFDocument from 'pdfkit';
import type { Seller } from '../../src/actors';
import type { Context } from '../../src/context';
import type { PostalAddress } from '../../src/db/schema/companies';
import { storeFile } from '../../src/modules/files/store-file';
import { getSellerOrder } from '../../src/modules/fulfilment/get-seller-order';
import type { InvoiceInput, SellerOrder } from '../../src/modules/fulfilment/schemas';
import { uploadInvoice } from '../../src/modules/fulfilment/upload-invoice';

type InvoiceHeading = Omit<InvoiceInput, 'fileId'>;

/** The built-in font has no rupee sign. */
function formatAmount(paise: number): string {
  return formatRupeesExact(paise).replace('₹', '');
}

function formatAddress({ line1, city, pincode, stateCode }: PostalAddress): string {
  return `${line1}, ${city} ${pincode}, ${STATE_NAMES[stateCode]}`;
}

function createTableRows({
  lines,
  deliveryAddress,
  totalPaise,
}: SellerOrder): PDFKit.Mixins.TableOptionsWithData['data'] {
  const { cgstPaise, sgstPaise, igstPaise } = sumTaxAmounts(lines);
  const totals = {
    CGST: cgstPaise,
    [getStateTaxName(deliveryAddress.stateCode)]: sgstPaise,
    IGST: igstPaise,
    Total: totalPaise,
  };
  return [
    ['Description', 'HSN', 'Quantity', 'GST', 'Taxable value (Rs)'],
    ...lines.map((line) => [
      line.name,
      line.hsn,
      `${formatWholeNumber(line.qty)} ${line.unit}`,
      `${line.gstRatePct}%`,
      formatAmount(line.taxablePaise),
    ]),
    ...Object.entries(totals)
      .filter(([, paise]) => paise > 0)
      .map(([label, paise]) => [{ text: label, colSpan: 4 }, formatAmount(paise)]),
  ];
}

function renderSampleInvoice(order: SellerOrder, { invoiceNo, invoiceDate }: InvoiceHeading): Promise<Buffer> {
  const document = new PDFDocument({ size: 'A4', margin: 48, info: { Title: `Sample invoice ${invoiceNo}` } });
  document.font('Helvetica-Bold').fillColor('#B91C1C').fontSize(12).text('SAMPLE: development data, not a tax invoice');
  document.moveDown().fillColor('black').fontSize(18).text(order.seller.legalName);
  document.font('Helvetica').fontSize(10).text(`GSTIN ${order.seller.gstin}`).moveDown();
  document.text(`Invoice ${invoiceNo} dated ${invoiceDate}, for order ${order.reference}`).moveDown();
  document.text(`Bill to: ${order.buyer.legalName}, GSTIN ${order.buyer.gstin}`);
  document.text(formatAddress(order.buyer.billingAddress));
  document.text(`Ship to: ${formatAddress(order.deliveryAddress)}`).moveDown();
  document.table({
    columnStyles: ['*', 65, 70, 40, { width: 105, align: { x: 'right' } }],
    data: createTableRows(order),
  });
  document.end();
  return buffer(document);
}

/** Uploads a PDF that is marked as a sample, dated today, as the sub-order's invoice. */
export async function issueSampleInvoice(context: Context, seller: Seller, subOrderId: string): Promise<void> {
  const order = await getSellerOrder(context, seller, subOrderId);
  const heading = { invoiceNo: order.reference.replace('DH-', 'INV/'), invoiceDate: toIstDate(context.clock.now()) };
  const content = await renderSampleInvoice(order, heading);
  const file = await storeFile(context, { uploadedBy: seller.userId, name: 'sample-invoice.pdf', content });
  await uploadInvoice(context, seller, { subOrderId, fileId: file.id, ...heading });
}
