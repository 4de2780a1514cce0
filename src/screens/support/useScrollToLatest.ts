import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import type { VirtualListProps } from '../../components/VirtualList';

type ScrollProps<Item> = Pick<VirtualListProps<Item>, 'ref' | 'onContentSizeChange' | 'onLayout' | 'onScroll'>;

/** Keeps a list at its end while its rows or its viewport change size, unless the user has scrolled up. */
export function useScrollToLatest<Item>(rowCount: number): ScrollProps<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const isFollowingRef = useRef(true);
  const lastOffsetRef = useRef(0);
  const contentHeightRef = useRef(0);

  // A new row is always shown.
  useEffect(() => {
    isFollowingRef.current = true;
  }, [rowCount]);

  function followEnd(): void {
    if (isFollowingRef.current) listRef.current?.scrollToOffset({ offset: contentHeightRef.current, animated: false });
  }

  return {
    ref: listRef,
    onLayout: followEnd,
    onContentSizeChange(_width, height) {
      contentHeightRef.current = height;
      followEnd();
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      // A viewport that grows also lowers the offset, but leaves the list at its end.
      const isAtEnd = Math.ceil(contentOffset.y + layoutMeasurement.height) >= Math.floor(contentSize.height);
      if (isAtEnd || contentOffset.y < lastOffsetRef.current) isFollowingRef.current = isAtEnd;
      lastOffsetRef.current = contentOffset.y;
    },
  };
}
