import type { Context } from '../../context';
import type { Api } from '../../http/api';

export const registerReportRoutes: (api: Api, context: Context) => void = () => {};
