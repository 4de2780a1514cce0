import type { ReactElement, Ref } from 'react';
import { FlatList, RefreshControl, type FlatListProps } from 'react-native';
import { colors } from '../constants/theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { KeyboardScrollView } from './ScrollContent';

/** In viewport heights: the visible rows, and three screens of rows on each side. */
const WINDOW_SIZE = 7;

export interface VirtualListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh' | 'refreshing'> {
  ref?: Ref<FlatList<Item>>;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** Mounts only the rows near the viewport, and keeps a focused input above the keyboard. */
export function VirtualList<Item>({ onRefresh, ...listProps }: VirtualListProps<Item>): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <FlatList
      windowSize={WINDOW_SIZE}
      // Android's default detaches off-screen rows, which takes the focus from an input in them.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={(scrollProps) => <KeyboardScrollView {...scrollProps} />}
      refreshControl={onRefresh && <RefreshControl colors={[colors.primary]} {...refreshProps} />}
      {...listProps}
    />
  );
}
