import type { Context } from '../../context';
import type { Api } from '../../http/api';

export const registerTeamRoutes: (api: Api, context: Context) => void = () => {};
