import type { FunctionComponent } from 'react';
import { SearchScreen } from '../screens/catalog/browse/SearchScreen';
import { ProductResultsScreen } from '../screens/catalog/results/ProductResultsScreen';
import { ScreenStack } from './ScreenStack';
import type { ScreenSet } from './types';

export const SEARCH_SCREENS: ScreenSet = { Search: SearchScreen, ProductResults: ProductResultsScreen };

/** Returns a tab with a stack of its own, so that the tab bar stays under the search screens that `TabRoot` opens. */
export function createSearchTab(TabRoot: FunctionComponent): FunctionComponent {
  return function SearchTab() {
    return <ScreenStack screens={{ TabRoot, ...SEARCH_SCREENS }} />;
  };
}
