import { createRoute, z } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { IdParamsSchema } from '../../fields';
import { USER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeError, describeJson } from '../../http/describe';
import { estimateShipping, getProduct } from './get-product';
import { registerProductImageRoute } from './image-route';
import { registerListRoutes } from './list/routes';
import { listCategories } from './list-categories';
import { listRelatedProducts } from './list-related-products';
import {
  CategorySchema,
  PincodeQuerySchema,
  ProductPageSchema,
  ProductQuerySchema,
  ProductSchema,
  RelatedProductsSchema,
  SearchTextSchema,
  ShippingEstimateQuerySchema,
  ShippingEstimateSchema,
  SuggestionsSchema,
} from './schemas';
import { searchProducts, suggestProducts } from './search-products';

export function registerCatalogRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'listCategories',
      method: 'get',
      path: '/categories',
      ...USER_ACCESS,
      responses: {
        200: describeJson(z.object({ items: z.array(CategorySchema) }), 'The categories and their product types.'),
      },
    }),
    async (c) => c.json({ items: await listCategories(context) }, 200),
  );

  api.openapi(
    createRoute({
      operationId: 'searchProducts',
      method: 'get',
      path: '/products',
      ...USER_ACCESS,
      request: { query: ProductQuerySchema },
      responses: { 200: describeJson(ProductPageSchema, 'A page of the active products of verified sellers.') },
    }),
    async (c) => c.json(await searchProducts(context, c.req.valid('query')), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'suggestProducts',
      method: 'get',
      path: '/search-suggestions',
      ...USER_ACCESS,
      request: { query: z.object({ q: SearchTextSchema.min(1) }) },
      responses: {
        200: describeJson(SuggestionsSchema, 'Product types and products for a query that is being typed.'),
      },
    }),
    async (c) => c.json(await suggestProducts(context, c.req.valid('query').q), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'getProduct',
      method: 'get',
      path: '/products/{id}',
      ...USER_ACCESS,
      request: { params: IdParamsSchema, query: PincodeQuerySchema },
      responses: { 200: describeJson(ProductSchema, 'The product.'), 404: describeError('not_found') },
    }),
    async (c) => c.json(await getProduct(context, c.req.valid('param').id, c.req.valid('query').pincode), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'listRelatedProducts',
      method: 'get',
      path: '/products/{id}/related',
      ...USER_ACCESS,
      request: { params: IdParamsSchema, query: PincodeQuerySchema },
      responses: {
        200: describeJson(RelatedProductsSchema, 'Other sizes and other sellers.'),
        404: describeError('not_found'),
      },
    }),
    async (c) => c.json(await listRelatedProducts(context, c.req.valid('param').id, c.req.valid('query').pincode), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'estimateShipping',
      method: 'get',
      path: '/products/{id}/shipping-estimate',
      ...USER_ACCESS,
      request: { params: IdParamsSchema, query: ShippingEstimateQuerySchema },
      responses: {
        200: describeJson(ShippingEstimateSchema, 'The arrival date and the shipping fee before tax for `qty` units.'),
        404: describeError('not_found'),
      },
    }),
    async (c) => c.json(await estimateShipping(context, c.req.valid('param').id, c.req.valid('query')), 200),
  );

  registerProductImageRoute(api, context);
  registerListRoutes(api, context);
}
