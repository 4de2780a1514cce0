import { sql } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { cartLines } from '../../db/schema/cart';
import { AppError } from '../../errors';
import { assertLineCountAllowed, assertTotalAllowed, createInsufficientStockError } from './cart-errors';
import { loadCart, type CartData } from './load-cart';
import { selectCartLock } from './lock-cart';
import { formatCart, priceCartData } from './price-cart-data';
import type { Cart, CartChanges, CartQuery } from './schemas';

/** One statement, so that it needs no transaction. Both writes read `changes`, which first takes the cart's lock. */
const getWriteLinesQuery = definePreparedQuery((db) => {
  const userId = sql.placeholder('userId');
  const changes = db.$with('changes', {}).as(sql`
    select product_id, qty, position
    from (${selectCartLock(userId)}) as cart_lock,
      unnest(${sql.placeholder('productIds')}::uuid[], ${sql.placeholder('quantities')}::int[])
        with ordinality as change(product_id, qty, position)`);
  const upserted = db.$with('upserted', {}).as(sql`
    insert into ${cartLines} (user_id, product_id, qty)
    select ${userId}::uuid, product_id, qty from changes where qty > 0 order by position
    on conflict (user_id, product_id) do update set qty = excluded.qty`);
  return db
    .with(changes, upserted)
    .delete(cartLines)
    .where(
      sql`${cartLines.userId} = ${userId} and ${cartLines.productId} in (select product_id from changes where qty = 0)`,
    )
    .prepare('write_cart_lines');
});

function assertProductsAvailable({ products, sellers }: CartData, qtyByProductId: Map<string, number>): void {
  const verifiedSellerIds = new Set(sellers.filter((seller) => seller.isVerified).map((seller) => seller.id));
  const stockByProductId = new Map(
    products
      .filter((product) => product.active && verifiedSellerIds.has(product.sellerId))
      .map((product) => [product.id, product.stock]),
  );
  const shortages = [...qtyByProductId].flatMap(([productId, qty]) => {
    const availableQty = stockByProductId.get(productId) ?? 0;
    return qty > availableQty ? [{ productId, availableQty }] : [];
  });

  const unavailableLine = shortages.find((line) => !stockByProductId.has(line.productId));
  if (unavailableLine) {
    const message = `Product ${unavailableLine.productId} does not exist or is not on sale`;
    throw new AppError(404, 'product_unavailable', message, { lines: shortages });
  }
  if (shortages.length > 0) throw createInsufficientStockError(shortages);
}

/** Sets absolute quantities, all or none. If a product is listed twice, its last quantity applies. */
export async function updateCart({ db, clock }: Context, buyer: Buyer, input: CartChanges & CartQuery): Promise<Cart> {
  const qtyByProductId = new Map(input.lines.map((line) => [line.productId, line.qty]));
  const productIds = [...qtyByProductId.keys()];
  const data = await loadCart(db, buyer, { addressId: input.addressId, extraProductIds: productIds });
  assertProductsAvailable(data, qtyByProductId);

  const products = data.products.map((product) => ({ ...product, qty: qtyByProductId.get(product.id) ?? product.qty }));
  const cart = formatCart(data, priceCartData({ ...data, products }, clock.now()));
  // A cart that is past a limit, for example after a price rise, can always be reduced.
  if (data.products.some((product) => (qtyByProductId.get(product.id) ?? 0) > product.qty)) {
    assertLineCountAllowed(cart.groups.flatMap((group) => group.lines).length);
    assertTotalAllowed(cart.totalPaise);
  }

  await getWriteLinesQuery(db).execute({ userId: buyer.userId, productIds, quantities: [...qtyByProductId.values()] });
  return cart;
}
