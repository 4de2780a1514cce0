import type { Context } from '../../context';
import type { Api } from '../../http/api';

export const registerCartRoutes: (api: Api, context: Context) => void = () => {};
