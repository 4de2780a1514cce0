import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../../db/database';
import { facetCounts, listings, searchWords } from '../../../db/schema/catalog';
import { companies } from '../../../db/schema/companies';
import { createListings, type ListedProduct } from './create-listing';

/**
 * Serialises the writers of listings, which update shared counts in no fixed order.
 * Take it before any product lock. Checkout and searches never wait for it.
 */
export async function lockListings(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('listings'))`);
}

async function adjustFacetCounts(tx: Transaction, productIds: string[], sign: 1 | -1): Promise<void> {
  await tx.execute(sql`
    insert into ${facetCounts} (category_id, product_type, facet_key, product_count)
    select category_id, product_type, facet_key, ${sign} * count(*)
    from ${listings}, unnest(spec_keys || brand_key) facet_key
    where product_id = any(${sql.param(productIds)})
    group by category_id, product_type, facet_key
    on conflict (product_type, category_id, facet_key) do update
    set product_count = ${facetCounts}.product_count + excluded.product_count
  `);
}

/** Makes the listings, facet counts and vocabulary agree with `sellerProducts`. The caller holds `lockListings`. */
export async function updateListings(
  tx: Transaction,
  sellerId: string,
  sellerProducts: ListedProduct[],
): Promise<void> {
  const productIds = sellerProducts.map(({ id }) => id);
  await adjustFacetCounts(tx, productIds, -1);
  await tx.delete(listings).where(sql`${listings.productId} = any(${sql.param(productIds)})`);

  const [seller] = await tx
    .select({ verification: companies.verification })
    .from(companies)
    .where(eq(companies.id, sellerId));
  if (seller?.verification !== 'verified') return;

  const newListings = createListings(sellerProducts.filter((product) => product.active));
  await tx.execute(sql`
    insert into ${listings} (
      product_id, seller_id, category_id, product_type, brand_key, spec_keys, unit_paise, word_count, variant_hash,
      spec_hash, terms
    )
    select "productId", ${sellerId}, "categoryId", "productType", "brandKey", "specKeys", "unitPaise", "wordCount",
      "variantHash",
      md5(("productType" || array(select unnest("specKeys") collate "C" order by 1))::text)::uuid,
      array_to_tsvector(terms)
    from json_to_recordset(${JSON.stringify(newListings.map(({ listing }) => listing))}) listing (
      "productId" uuid, "categoryId" category_id, "productType" text, "brandKey" text, "specKeys" text[],
      "unitPaise" bigint, "wordCount" smallint, "variantHash" bigint, terms text[]
    )
  `);
  // Inserts go to the index's pending list, which is fast for a batch, but every search would have to scan that list.
  await tx.execute(sql`select gin_clean_pending_list('listings_terms')`);
  await adjustFacetCounts(tx, productIds, 1);

  const wordsByTerm = new Map<string, string>();
  for (const { term, text } of newListings.flatMap(({ words }) => words)) {
    if (!wordsByTerm.has(term)) wordsByTerm.set(term, text);
  }
  await tx.execute(sql`
    insert into ${searchWords} (term, word)
    select * from unnest(${sql.param([...wordsByTerm.keys()])}::text[], ${sql.param([...wordsByTerm.values()])}::text[])
    on conflict do nothing
  `);
}
