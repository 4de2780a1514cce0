import { CATEGORY_IDS } from '@dhuri/domain';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { facetCounts, listings, products } from '../../db/schema/catalog';
import { getThumbnailUrl } from './image-urls';
import { BRAND_PREFIX } from './listings/facet-keys';
import type { Category } from './schemas';

const getProductTypesQuery = definePreparedQuery((db) =>
  db
    .select({
      categoryId: facetCounts.categoryId,
      name: facetCounts.productType,
      productCount: sql<number>`sum(product_count)::int`,
      // Looks among a few products only, because a type may have no image at all.
      image: sql<string | null>`(
        select images[1]
        from (
          select product_id, unit_paise from ${listings} listing
          where listing.product_type = facet_counts.product_type
          order by unit_paise, product_id
          limit 10
        ) candidate
        join ${products} product on product.id = candidate.product_id
        where images <> '{}'
        order by candidate.unit_paise, candidate.product_id
        limit 1
      )`,
    })
    .from(facetCounts)
    .where(sql`product_count > 0 and starts_with(facet_key, ${BRAND_PREFIX})`)
    .groupBy(facetCounts.categoryId, facetCounts.productType)
    .orderBy(sql`sum(product_count) desc`, facetCounts.productType)
    .prepare('list_product_types'),
);

/** Returns every category with its product types, the largest type first. */
export async function listCategories(context: Context): Promise<Category[]> {
  const rows = await getProductTypesQuery(context.db).execute();
  return CATEGORY_IDS.map((id) => {
    const productTypes = rows
      .filter((row) => row.categoryId === id)
      .map(({ name, productCount, image }) => ({ name, productCount, thumbnailUrl: getThumbnailUrl(image) }));
    return {
      id,
      productCount: productTypes.reduce((total, { productCount }) => total + productCount, 0),
      thumbnailUrl: productTypes.find(({ thumbnailUrl }) => thumbnailUrl !== null)?.thumbnailUrl ?? null,
      productTypes,
    };
  });
}
