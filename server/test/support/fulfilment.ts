import { toIstDate } from '@dhuri/domain';
import { storeFile } from '../../src/modules/files/store-file';
import { acceptSubOrder, deliverSubOrder, shipSubOrder } from '../../src/modules/fulfilment/advance-sub-order';
import { uploadInvoice } from '../../src/modules/fulfilment/upload-invoice';
import { getOrder } from '../../src/modules/orders/get-order';
import { createBuyer, createSeller } from './companies';
import { PDF_CONTENT } from './files';
import { createPaidOrder } from './orders';
import { createProduct } from './products';

/** Takes a placed sub-order to `status` through the seller's use cases. */
export async function advanceToStatus(context, seller, subOrderId, status) {
  const stepCount = ['placed', 'accepted', 'shipped', 'delivered'].indexOf(status);
  if (stepCount >= 1) await acceptSubOrder(context, seller, subOrderId);
  if (stepCount >= 2) await shipSubOrder(context, seller, { subOrderId, courier: 'Road freight', awb: '1234' });
  if (stepCount >= 3) await deliverSubOrder(context, seller, subOrderId);
}

/**
 * Creates a paid order of two items at ₹500, ₹1,180 in all, whose one sub-order has `status`.
 * Options: `buyer`, `seller`, `createOrder`, `poNumber`.
 */
export async function createSale(
  context,
  status = 'placed',
  { createOrder = createPaidOrder, poNumber, ...parties } = {},
) {
  const buyer = parties.buyer ?? (await createBuyer(context));
  const seller = parties.seller ?? (await createSeller(context));
  const product = await createProduct(context, seller);
  const order = await createOrder(context, buyer, [{ product, qty: 2 }], { poNumber });
  const subOrderId = order.subOrders[0].id;
  await advanceToStatus(context, seller, subOrderId, status);

  const readOrder = () => getOrder(context, buyer, order.id);
  const readSubOrder = async () => (await readOrder()).subOrders[0];
  return { buyer, seller, product, order, subOrderId, readOrder, readSubOrder };
}

export async function addInvoice(context, { seller, subOrderId }, invoiceNo, content = PDF_CONTENT) {
  const file = await storeFile(context, { uploadedBy: seller.userId, name: 'invoice.pdf', content });
  await uploadInvoice(context, seller, {
    subOrderId,
    fileId: file.id,
    invoiceNo,
    invoiceDate: toIstDate(context.clock.now()),
  });
}
