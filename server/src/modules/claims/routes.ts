import type { Context } from '../../context';
import type { Api } from '../../http/api';

export const registerClaimRoutes: (api: Api, context: Context) => void = () => {};
