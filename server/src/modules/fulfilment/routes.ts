import type { Context } from '../../context';
import type { Api } from '../../http/api';

export const registerFulfilmentRoutes: (api: Api, context: Context) => void = () => {};
