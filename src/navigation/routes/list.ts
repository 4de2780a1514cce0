import { PasteListReviewScreen } from '../../screens/list/PasteListReviewScreen';
import { PasteListScreen } from '../../screens/list/PasteListScreen';
import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    PasteList: undefined;
    PasteListReview: { text: string };
  }
}

export const listRoutes: AreaRoutes = {
  buyer: { PasteList: PasteListScreen, PasteListReview: PasteListReviewScreen },
};
