import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    PasteList: undefined;
    PasteListReview: { text: string };
  }
}

export const listRoutes: AreaRoutes = {
  buyer: {},
};
