import type { Context } from '../../context';
import type { Api } from '../../http/api';

export const registerPrivacyRoutes: (api: Api, context: Context) => void = () => {};
