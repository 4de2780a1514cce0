import type { Context } from '../../context';
import type { Api } from '../../http/api';

export const registerSupportRoutes: (api: Api, context: Context) => void = () => {};
