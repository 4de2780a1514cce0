import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { loadCart } from './load-cart';
import { formatCart, priceCartData } from './price-cart-data';
import type { Cart, CartQuery } from './schemas';

export async function getCart({ db, clock }: Context, buyer: Buyer, query: CartQuery = {}): Promise<Cart> {
  const data = await loadCart(db, buyer, query);
  return formatCart(data, priceCartData(data, clock.now()));
}
