import type { Context } from '../../context';
import type { Api } from '../../http/api';

export const registerOrderRoutes: (api: Api, context: Context) => void = () => {};
