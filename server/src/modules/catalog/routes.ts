import type { Context } from '../../context';
import type { Api } from '../../http/api';

export const registerCatalogRoutes: (api: Api, context: Context) => void = () => {};
