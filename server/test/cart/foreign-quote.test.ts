import { expect, test } from 'vitest';
import { cartQuotes } from '../../src/db/schema/cart';
import { createBuyer, createSeller } from '../support/companies';
import { createAcceptedQuote } from '../support/rfqs';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();

test("a quote of the user's previous company does not appear in the cart", async () => {
  const { quote } = await createAcceptedQuote(context, await createBuyer(context), await createSeller(context));
  const formerMember = await createBuyer(context);
  await context.db.insert(cartQuotes).values({ userId: formerMember.userId, quoteId: quote.id });

  expect((await callAs(formerMember).get('/cart')).body.groups).toEqual([]);
});
