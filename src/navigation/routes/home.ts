import type { AreaRoutes } from '../types';

export const homeRoutes: AreaRoutes = {
  tabs: {},
};
