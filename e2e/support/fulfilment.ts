import { readFile } from 'node:fs/promises';
import { toIstDate } from '@dhuri/domain';

export const INVOICE_PDF = {
  name: 'Tax invoice.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%\xe2\xe3\xcf\xd3\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n', 'latin1'),
};
export const SHIPMENT = { courier: 'Tezraftar Cargo', awb: '7410 2289 5531' };
export const PHOTO_PATH = 'server/dev/demo-catalog/images/end-mill-tialn.webp';
export const LONG_NAME =
  'Shree Venkateshwara Precision Engineering and Heavy Industrial Machine Tools Manufacturing and Export Company of India';

/** Orders products by SKU, for payment online. */
export async function createUnpaidOrder(buyer, qtyBySku, fields = {}) {
  const lines = [];
  for (const [sku, qty] of Object.entries(qtyBySku)) {
    lines.push({ productId: (await buyer.get(`/products?q=${sku}`)).items[0].id, qty });
  }
  const cart = await buyer.patch('/cart', { lines });
  return buyer.post('/orders', {
    addressId: cart.address.id,
    paymentMode: 'online',
    expectedTotalPaise: cart.totalPaise,
    expectedLines: cart.groups.flatMap((group) => group.lines),
    ...fields,
  });
}

/** Resolves to the order's detail. */
export async function createPaidOrder(server, buyer, qtyBySku, fields?) {
  const { id } = await createUnpaidOrder(buyer, qtyBySku, fields);
  const { paymentId } = await buyer.post(`/orders/${id}/payments`);
  await server.post(`/dev/payments/${paymentId}`, { outcome: 'success' });
  return buyer.get(`/orders/${id}`);
}

/** Takes the given steps, from `accept`, `ship` and `deliver`, as the seller. */
export async function advanceSubOrder(seller, subOrderId, actions) {
  for (const action of actions) {
    await seller.post(`/seller-orders/${subOrderId}/${action}`, action === 'ship' ? SHIPMENT : undefined);
  }
}

export async function uploadInvoice(seller, subOrderId, invoiceNo) {
  const form = new FormData();
  form.append('file', new File([INVOICE_PDF.buffer], INVOICE_PDF.name));
  const { id: fileId } = await seller.post('/files', form);
  await seller.post(`/seller-orders/${subOrderId}/invoices`, { fileId, invoiceNo, invoiceDate: toIstDate(new Date()) });
}

export async function chooseFile(page, buttonName, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(file);
}

/** Presses `button` and resolves to the name and the bytes of the file that the app shares. */
export async function receiveSharedFile(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Scrolls until the element is at the bottom of the screen. */
export function scrollToEnd(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'end' }));
}
