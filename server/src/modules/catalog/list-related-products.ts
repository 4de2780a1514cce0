import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { listings, products, type ProductSpec } from '../../db/schema/catalog';
import { getProduct } from './get-product';
import { createBrandKey, createSpecKey, getDecisiveSpecs } from './listings/facet-keys';
import { listProductSummaries } from './product-summaries';
import type { ProductSummary, RelatedProducts } from './schemas';
import { sortBySpecValue } from './spec-order';

type Sibling = Pick<ProductSummary, 'id' | 'name' | 'specs' | 'unitPaise' | 'stock'>;

const MAX_SIBLING_COUNT = 200;
const MAX_OTHER_SELLER_COUNT = 5;

const isNumeric = (spec: ProductSpec): boolean => /\d/.test(spec.value);

function getSpecValue(product: Sibling, name: string): string | undefined {
  return product.specs.find((spec) => spec.name === name)?.value;
}

function countDifferences(left: Sibling, right: Sibling): number {
  const rightWords = right.name.split(' ');
  return (
    left.specs.filter((spec) => getSpecValue(right, spec.name) !== spec.value).length +
    left.name.split(' ').filter((word) => !rightWords.includes(word)).length
  );
}

const getSiblingsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: products.id,
      name: products.name,
      specs: products.specs,
      unitPaise: listings.unitPaise,
      stock: products.stock,
    })
    .from(listings)
    .innerJoin(products, eq(products.id, listings.productId))
    .where(
      and(
        eq(listings.sellerId, sql.placeholder('sellerId')),
        eq(listings.productType, sql.placeholder('productType')),
        eq(listings.brandKey, sql.placeholder('brandKey')),
        sql`${listings.specKeys} @> ${sql.placeholder('specKeys')}`,
      ),
    )
    .limit(MAX_SIBLING_COUNT)
    .prepare('list_sibling_products'),
);

/** Siblings are of the same seller, brand and type, and agree in the decisive specs that are not numbers. */
function listSiblings({ db }: Context, product: ProductSummary): Promise<Sibling[]> {
  return getSiblingsQuery(db).execute({
    sellerId: product.seller.id,
    productType: product.productType,
    brandKey: createBrandKey(product.brand),
    specKeys: getDecisiveSpecs(product.specs)
      .filter((spec) => !isNumeric(spec))
      .map(createSpecKey),
  });
}

/** The size is the first decisive spec in which a sibling differs. Each size links to the most similar sibling. */
function createSizes(product: ProductSummary, siblings: Sibling[]): RelatedProducts['sizes'] {
  const sizeSpec = getDecisiveSpecs(product.specs).find(({ name, value }) =>
    siblings.some((sibling) => (getSpecValue(sibling, name) ?? value) !== value),
  );
  if (!sizeSpec) return null;

  const sortedSiblings = siblings
    .map((sibling) => ({ sibling, differenceCount: countDifferences(product, sibling) }))
    .sort((left, right) => left.differenceCount - right.differenceCount)
    .map(({ sibling }) => sibling);
  const options = [product, ...sortedSiblings]
    .flatMap((sibling) => {
      const value = getSpecValue(sibling, sizeSpec.name);
      return value === undefined
        ? []
        : { productId: sibling.id, value, unitPaise: sibling.unitPaise, stock: sibling.stock };
    })
    .filter((option, index, allOptions) => allOptions.findIndex(({ value }) => value === option.value) === index);
  return { specName: sizeSpec.name, options: sortBySpecValue(options) };
}

const getOtherOffersQuery = definePreparedQuery((db) => {
  const specHash = db
    .select({ specHash: listings.specHash })
    .from(listings)
    .where(eq(listings.productId, sql.placeholder('productId')));
  return db
    .select({ productId: listings.productId })
    .from(listings)
    .where(and(eq(listings.specHash, specHash), ne(listings.sellerId, sql.placeholder('sellerId'))))
    .orderBy(listings.unitPaise, listings.productId)
    .limit(MAX_OTHER_SELLER_COUNT)
    .prepare('list_other_offers');
});

async function listOtherSellerProductIds({ db }: Context, product: ProductSummary): Promise<string[]> {
  if (product.specs.length === 0) return [];
  const rows = await getOtherOffersQuery(db).execute({ productId: product.id, sellerId: product.seller.id });
  return rows.map(({ productId }) => productId);
}

export async function listRelatedProducts(
  context: Context,
  productId: string,
  pincode: string | undefined,
): Promise<RelatedProducts> {
  const product = await getProduct(context, productId, pincode);
  const [siblings, otherProductIds] = await Promise.all([
    listSiblings(context, product),
    listOtherSellerProductIds(context, product),
  ]);
  return {
    sizes: createSizes(product, siblings),
    otherSellers: await listProductSummaries(context, otherProductIds, pincode),
  };
}
