import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import type { VirtualListProps } from '../../components/VirtualList';

type ScrollProps<Item> = Pick<VirtualListProps<Item>, 'ref' | 'onContentSizeChange' | 'onScroll'>;

/** Keeps a list at its end while its rows are measured, until the user scrolls up. A new row resumes it. */
export function useScrollToLatest<Item>(rowCount: number): ScrollProps<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const isFollowingRef = useRef(true);
  const lastOffsetRef = useRef(0);

  useEffect(() => {
    isFollowingRef.current = true;
  }, [rowCount]);

  return {
    ref: listRef,
    onContentSizeChange(_width, height) {
      if (isFollowingRef.current) listRef.current?.scrollToOffset({ offset: height, animated: false });
    },
    onScroll({ nativeEvent: { contentOffset } }) {
      if (contentOffset.y < lastOffsetRef.current) isFollowingRef.current = false;
      lastOffsetRef.current = contentOffset.y;
    },
  };
}
