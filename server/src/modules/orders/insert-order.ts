import { addMilliseconds, PAYMENT_TIMEOUT_MS } from '@dhuri/domain';
import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import { definePreparedQuery, getOnlyRow, type Transaction } from '../../db/database';
import { createParameter } from '../../db/parameter';
import { users } from '../../db/schema/companies';
import { orders, subOrders, type OrderRow } from '../../db/schema/orders';
import { requireFound } from '../../errors';
import type { CartData } from '../cart/load-cart';
import type { CheckoutInput, PlacedOrder } from './checkout-schemas';
import { createOrderPreview, type SubOrderSnapshot } from './order-snapshot';

interface NewOrder {
  buyer: Buyer;
  input: CheckoutInput;
  cartData: CartData;
  snapshots: SubOrderSnapshot[];
  now: Date;
}

/** The courier needs a number to call, so the buyer is the contact of an address that names no phone. */
function selectContact(addressValue: SQL, userColumn: Column): SQL {
  return sql`coalesce(${addressValue}, (select ${userColumn} from ${users}
    where ${users.id} = ${createParameter('userId')} and ${createParameter('contactPhone')}::text is null))`;
}

const getInsertOrderQuery = definePreparedQuery((db) =>
  db
    .insert(orders)
    .values({
      buyerCompanyId: createParameter('companyId'),
      placedBy: createParameter('userId'),
      buyer: createParameter('buyer'),
      addressId: createParameter('addressId'),
      deliveryAddress: createParameter('deliveryAddress'),
      contactName: selectContact(createParameter('contactName'), users.name),
      contactPhone: selectContact(createParameter('contactPhone'), users.phone),
      poNumber: createParameter('poNumber'),
      preview: createParameter('preview'),
      status: 'payment_pending',
      paymentMode: createParameter('paymentMode'),
      paymentDeadline: createParameter('paymentDeadline'),
      totalPaise: createParameter('totalPaise'),
      createdAt: createParameter('now'),
    })
    .returning()
    .prepare('insert_order'),
);

/** The rows arrive as one JSON parameter, so that one prepared statement serves any number of sellers. */
const getInsertSubOrdersQuery = definePreparedQuery((db) => {
  const inserted = db.$with('inserted', {}).as(sql`
    insert into ${subOrders}
      (order_id, buyer_company_id, status,
       seller_id, seller, lines, tax_split, subtotal_paise, shipping_paise, tax_paise, total_paise, eta)
    select ${createParameter('orderId')}::uuid, ${createParameter('companyId')}::uuid, 'placed', snapshot.*
    from json_to_recordset(${createParameter('snapshotsJson')}::json) as snapshot(
      "sellerId" uuid, seller jsonb, lines jsonb, "taxSplit" tax_split,
      "subtotalPaise" bigint, "shippingPaise" bigint, "taxPaise" bigint, "totalPaise" bigint, eta date)
    returning id, seller_id, status, total_paise`);
  return db
    .with(inserted)
    .select({
      id: sql`id`.mapWith(subOrders.id),
      sellerId: sql`seller_id`.mapWith(subOrders.sellerId),
      status: sql`status`.mapWith(subOrders.status),
      totalPaise: sql`total_paise`.mapWith(subOrders.totalPaise),
    })
    .from(sql`inserted`)
    .prepare('insert_sub_orders');
});

/** Inserts an order that awaits payment, and its sub-orders. */
export async function insertOrder(
  tx: Transaction,
  { buyer, input, cartData, snapshots, now }: NewOrder,
): Promise<{ order: OrderRow; subOrders: PlacedOrder['subOrders'] }> {
  const { label, line1, city, pincode, stateCode, contactName, contactPhone } = requireFound(
    cartData.address,
    'Address',
  );
  const rows = await getInsertOrderQuery(tx).execute({
    companyId: buyer.companyId,
    userId: buyer.userId,
    buyer: cartData.buyer,
    addressId: input.addressId,
    deliveryAddress: { label, line1, city, pincode, stateCode },
    contactName,
    contactPhone,
    poNumber: input.poNumber || null,
    preview: createOrderPreview(snapshots.flatMap((snapshot) => snapshot.lines)),
    paymentMode: input.paymentMode,
    paymentDeadline: input.paymentMode === 'online' ? addMilliseconds(now, PAYMENT_TIMEOUT_MS) : null,
    totalPaise: input.expectedTotalPaise,
    now,
  });
  const order = getOnlyRow(rows);
  const insertedSubOrders = await getInsertSubOrdersQuery(tx).execute({
    orderId: order.id,
    companyId: buyer.companyId,
    snapshotsJson: JSON.stringify(snapshots),
  });
  return { order, subOrders: insertedSubOrders };
}
