import type { Context } from '../../context';
import type { Api } from '../../http/api';

export const registerRfqRoutes: (api: Api, context: Context) => void = () => {};
