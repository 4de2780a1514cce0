import { formatOrderReference, formatRupeesExact, ORDER_STATUSES, type OrderStatus } from '@dhuri/domain';
import { Argument, Option, type Command } from 'commander';
import { getOrderForOperator, listOrdersForOperator } from '../../modules/orders/operator-orders';
import type { Order } from '../../modules/orders/order-schemas';
import type { SubOrder } from '../../modules/orders/sub-order-schemas';
import { createLimitOption, createReferenceParser } from '../arguments';
import { setHandler, type CliRuntime } from '../cli';
import { findOneCompany, parseCompanyReference } from '../find-company';
import { formatFields, formatOptionalPhone, formatTable, formatTime, truncateText } from '../format';

export function createOrderArgument(): Argument {
  return new Argument('<order>', 'such as DH-10001').argParser(createReferenceParser(formatOrderReference));
}

function formatRefunds(refunds: Order['refunds']): string | null {
  return refunds.map((refund) => `${formatRupeesExact(refund.amountPaise)} ${refund.status}`).join(', ') || null;
}

function formatSubOrder(subOrder: SubOrder): string {
  const summary = formatFields({
    Seller: `${subOrder.seller.legalName}, ${subOrder.seller.gstin}`,
    Status: subOrder.status,
    History: subOrder.events.map((event) => `${event.status} ${formatTime(event.at)}`).join(', ') || null,
    ETA: subOrder.eta,
    Shipment: subOrder.awb && `${subOrder.courier} ${subOrder.awb}`,
    Invoice: subOrder.invoice?.invoiceNo,
    Shipping: formatRupeesExact(subOrder.shippingPaise),
    Tax: formatRupeesExact(subOrder.taxPaise),
    Total: formatRupeesExact(subOrder.totalPaise),
    Refunds: formatRefunds(subOrder.refunds),
    'Credit released': subOrder.creditReleasedPaise > 0 ? formatRupeesExact(subOrder.creditReleasedPaise) : null,
    Claims: subOrder.claims.map((claim) => `${claim.reference} ${claim.status}`).join(', ') || null,
  });
  const lines = formatTable(
    subOrder.lines,
    {
      Item: (line) => truncateText(line.name),
      HSN: (line) => line.hsn,
      Qty: (line) => line.qty,
      'Unit price': (line) => formatRupeesExact(line.unitPaise),
      'GST %': (line) => line.gstRatePct,
    },
    '',
  );
  return `${summary}\n${lines}`;
}

function formatOrder(order: Order): string {
  const { line1, city, pincode } = order.deliveryAddress;
  const summary = formatFields({
    Order: order.reference,
    Status: order.status,
    Placed: formatTime(order.createdAt),
    Buyer: `${order.buyer.legalName}, ${order.buyer.gstin}`,
    'Placed by': order.isPlacedByDeleted ? 'Deleted user' : order.placedByName,
    'PO number': order.poNumber,
    Address: `${line1}, ${city} ${pincode}`,
    Contact: [order.contactName, formatOptionalPhone(order.contactPhone)].filter(Boolean).join(', ') || null,
    Payment: [order.paymentMode, order.paymentRef].filter(Boolean).join(', '),
    Total: formatRupeesExact(order.totalPaise),
    Refunds: formatRefunds(order.refunds),
  });
  return [summary, ...order.subOrders.map(formatSubOrder)].join('\n\n');
}

function registerList(orders: Command, runtime: CliRuntime): void {
  const command = orders
    .command('list')
    .description('list orders, newest first')
    .option('--buyer <buyer>', 'GSTIN or company id', parseCompanyReference)
    .addOption(new Option('--status <status>', 'only this status').choices(ORDER_STATUSES))
    .addOption(createLimitOption());

  setHandler<{ buyer?: string; status?: OrderStatus; limit: number }>(runtime, command, async ({ context, input }) => {
    const { buyer, status, limit } = input;
    const companyId = buyer && (await findOneCompany(context.db, buyer, { kind: 'buyer', allowsClosed: true })).id;
    const rows = await listOrdersForOperator(context, { companyId, status, limit });
    const text = formatTable(
      rows,
      {
        Order: (order) => order.reference,
        Placed: (order) => formatTime(order.createdAt),
        Buyer: (order) => truncateText(order.buyerName),
        Status: (order) => order.status,
        Payment: (order) => order.paymentMode,
        Total: (order) => formatRupeesExact(order.totalPaise),
      },
      'No order matches.',
    );
    return { data: rows, text };
  });
}

function registerShow(orders: Command, runtime: CliRuntime): void {
  const command = orders.command('show').description('an order with its sub-orders').addArgument(createOrderArgument());

  setHandler<{ order: number }>(runtime, command, async ({ context, input }) => {
    const order = await getOrderForOperator(context, input.order);
    return { data: order, text: formatOrder(order) };
  });
}

export function registerOrderCommands(program: Command, runtime: CliRuntime): void {
  const orders = program.command('orders').description('list and show orders');
  registerList(orders, runtime);
  registerShow(orders, runtime);
}
