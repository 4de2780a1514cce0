import { HomeScreen } from '../../screens/home/HomeScreen';
import type { AreaRoutes } from '../types';

export const homeRoutes: AreaRoutes = { tabs: { Home: HomeScreen } };
