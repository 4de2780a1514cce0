import { calculateShippingFee, getTierUnitPaise } from '@dhuri/domain';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { products } from '../../db/schema/catalog';
import { companies } from '../../db/schema/companies';
import { pincodes } from '../../db/schema/pincodes';
import { requireFound } from '../../errors';
import { getImageUrl, getThumbnailUrl } from './image-urls';
import { createSummary, isSellerOfListedProduct, SUMMARY_COLUMNS } from './product-summaries';
import type { ProductDetail, ShippingEstimate } from './schemas';

const getProductQuery = definePreparedQuery((db) =>
  db
    .select({
      ...SUMMARY_COLUMNS,
      details: {
        sku: products.sku,
        description: products.description,
        hsn: products.hsn,
        weightGrams: products.weightGrams,
        countryOfOrigin: products.countryOfOrigin,
      },
      images: products.images,
      deliveryStateCode: pincodes.stateCode,
    })
    .from(products)
    .innerJoin(companies, isSellerOfListedProduct)
    .leftJoin(pincodes, eq(pincodes.pincode, sql.placeholder('pincode')))
    .where(eq(products.id, sql.placeholder('productId')))
    .prepare('get_product'),
);

export async function getProduct(
  context: Context,
  productId: string,
  pincode: string | undefined,
): Promise<ProductDetail> {
  const [row] = await getProductQuery(context.db).execute({ productId, pincode: pincode ?? null });
  const { details, images, deliveryStateCode, ...summaryRow } = requireFound(row, 'Product');
  return {
    ...createSummary(summaryRow, pincode, context.clock.now()),
    ...details,
    images: images.map((image) => ({ url: getImageUrl(image), thumbnailUrl: getThumbnailUrl(image) })),
    deliveryStateCode,
  };
}

export async function estimateShipping(
  context: Context,
  productId: string,
  { pincode, qty }: { pincode: string; qty: number },
): Promise<ShippingEstimate> {
  const { delivery, priceTiers } = await getProduct(context, productId, pincode);
  if (!delivery?.isDeliverable) return { delivery: { isDeliverable: false }, shippingPaise: null };
  return { delivery, shippingPaise: calculateShippingFee(delivery.rule, qty * getTierUnitPaise(priceTiers, qty)) };
}
