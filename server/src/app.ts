import { OpenAPIHono } from '@hono/zod-openapi';
import type { Context } from './context';
import { createNotFoundError } from './errors';
import type { Api, ApiEnv } from './http/api';
import { limitBodySize } from './http/body-limit';
import { convertZodError, handleError } from './http/error-handler';
import { registerHealthRoute } from './http/health';
import { trackRequests } from './http/request-log';
import { registerAddressRoutes } from './modules/addresses/routes';
import { registerAuthRoutes } from './modules/auth/routes';
import { registerCartRoutes } from './modules/cart/routes';
import { registerCatalogRoutes } from './modules/catalog/routes';
import { registerClaimRoutes } from './modules/claims/routes';
import { registerCompanyRoutes } from './modules/companies/routes';
import { registerCreditRoutes } from './modules/credit/routes';
import { registerFileRoutes } from './modules/files/routes';
import { registerFulfilmentRoutes } from './modules/fulfilment/routes';
import { registerNotificationRoutes } from './modules/notifications/routes';
import { registerOnboardingRoutes } from './modules/onboarding/routes';
import { registerOrderRoutes } from './modules/orders/routes';
import { registerPincodeRoutes } from './modules/pincodes/routes';
import { registerPrivacyRoutes } from './modules/privacy/routes';
import { registerReorderRoutes } from './modules/reorders/routes';
import { registerReportRoutes } from './modules/reports/routes';
import { registerRfqRoutes } from './modules/rfqs/routes';
import { registerSupportRoutes } from './modules/support/routes';
import { registerTeamRoutes } from './modules/team/routes';

export function createApp(context: Context): Api {
  const api = new OpenAPIHono<ApiEnv>({
    defaultHook: (result) => {
      if (!result.success) throw convertZodError(result.error);
    },
  });
  api.use(trackRequests(context));
  api.on(['POST', 'PUT', 'PATCH', 'DELETE'], '*', limitBodySize);
  api.onError(handleError);
  api.notFound((c) => handleError(createNotFoundError('Route'), c));

  registerHealthRoute(api, context);
  registerAuthRoutes(api, context);
  registerOnboardingRoutes(api, context);
  registerCompanyRoutes(api, context);
  registerAddressRoutes(api, context);
  registerPincodeRoutes(api, context);
  registerFileRoutes(api, context);
  registerNotificationRoutes(api, context);
  registerCatalogRoutes(api, context);
  registerCartRoutes(api, context);
  registerCreditRoutes(api, context);
  registerOrderRoutes(api, context);
  registerFulfilmentRoutes(api, context);
  registerClaimRoutes(api, context);
  registerReorderRoutes(api, context);
  registerReportRoutes(api, context);
  registerRfqRoutes(api, context);
  registerTeamRoutes(api, context);
  registerSupportRoutes(api, context);
  registerPrivacyRoutes(api, context);
  return api;
}
