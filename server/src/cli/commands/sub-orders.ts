import { formatRupeesExact } from '@dhuri/domain';
import { Option, type Command } from 'commander';
import { AppError } from '../../errors';
import { LineTextSchema } from '../../fields';
import { deliverSubOrderAsOperator } from '../../modules/fulfilment/advance-sub-order';
import { cancelSubOrderAsOperator } from '../../modules/fulfilment/end-sub-order';
import { getOrderForOperator } from '../../modules/orders/operator-orders';
import type { Order } from '../../modules/orders/order-schemas';
import type { SubOrder } from '../../modules/orders/sub-order-schemas';
import { createSchemaParser } from '../arguments';
import { setHandler, type CliRuntime } from '../cli';
import { parseCompanyReference } from '../find-company';
import { createOrderArgument } from './orders';

function createSellerOption(): Option {
  return new Option('--seller <seller>', 'GSTIN or company id; required when the order has several').argParser(
    parseCompanyReference,
  );
}

function selectSubOrder(order: Order, sellerReference: string | undefined): SubOrder {
  const [subOrder, otherSubOrder] = order.subOrders.filter(
    ({ seller }) => sellerReference === undefined || [seller.gstin, seller.id].includes(sellerReference),
  );
  if (subOrder && !otherSubOrder) return subOrder;

  const sellers = order.subOrders.map(({ seller }) => `${seller.gstin} (${seller.legalName})`).join(', ');
  throw new AppError(400, 'seller_required', `Pass --seller with one of the sellers of ${order.reference}: ${sellers}`);
}

function registerCancel(subOrders: Command, runtime: CliRuntime): void {
  const command = subOrders
    .command('cancel')
    .description('cancel a sub-order that has not shipped, and return its stock and money')
    .addArgument(createOrderArgument())
    .addOption(createSellerOption())
    .requiredOption('--reason <text>', 'shown to both parties', createSchemaParser(LineTextSchema));

  setHandler<{ order: number; seller?: string; reason: string }>(
    runtime,
    command,
    async ({ context, input, commitChange }) => {
      const order = await getOrderForOperator(context, input.order);
      const { id, seller, status, totalPaise } = selectSubOrder(order, input.seller);
      if (status === 'cancelled') throw new AppError(409, 'already_cancelled', 'The sub-order is already cancelled');

      return commitChange(async (tx) => {
        await cancelSubOrderAsOperator(context, tx, { subOrderId: id, reason: input.reason });
        return {
          subjectId: id,
          details: { order: order.reference, totalPaise },
          data: { subOrderId: id, status: 'cancelled', totalPaise },
          text: `Cancelled the part of ${order.reference} from ${seller.legalName}. The buyer gets ${formatRupeesExact(totalPaise)} back.`,
        };
      });
    },
  );
}

function registerDeliver(subOrders: Command, runtime: CliRuntime): void {
  const command = subOrders
    .command('deliver')
    .description("mark a shipped sub-order delivered on its seller's behalf")
    .addArgument(createOrderArgument())
    .addOption(createSellerOption());

  setHandler<{ order: number; seller?: string }>(runtime, command, async ({ context, input, commitChange }) => {
    const order = await getOrderForOperator(context, input.order);
    const { id, seller } = selectSubOrder(order, input.seller);
    return commitChange(async (tx) => {
      await deliverSubOrderAsOperator(context, tx, id);
      return {
        subjectId: id,
        details: { order: order.reference },
        data: { subOrderId: id, status: 'delivered' },
        text: `The part of ${order.reference} from ${seller.legalName} is delivered.`,
      };
    });
  });
}

export function registerSubOrderCommands(program: Command, runtime: CliRuntime): void {
  const subOrders = program.command('sub-orders').description("cancel or complete one seller's part of an order");
  registerCancel(subOrders, runtime);
  registerDeliver(subOrders, runtime);
}
