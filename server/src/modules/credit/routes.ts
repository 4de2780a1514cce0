import type { Context } from '../../context';
import type { Api } from '../../http/api';

export const registerCreditRoutes: (api: Api, context: Context) => void = () => {};
