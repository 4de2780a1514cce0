import { HomeScreen } from '../../screens/home/HomeScreen';
import { createSearchTab } from '../createSearchTab';
import type { AreaRoutes } from '../types';

export const homeRoutes: AreaRoutes = { tabs: { Home: createSearchTab(HomeScreen) } };
