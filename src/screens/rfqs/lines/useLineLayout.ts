import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** At the default font scale. */
const COLLAPSED_HEIGHT = 64;

interface LineLayout {
  collapsedHeight: number;
  /** Returns the offset of a line in the list's content. The line count as `index` gives the offset of the footer. */
  getOffset: (index: number) => number;
  getItemLayout: (lines: unknown, index: number) => { index: number; offset: number; length: number };
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  onExpandedLayout: (event: LayoutChangeEvent) => void;
}

/** Calculates the position of every line, so that the list can scroll to one that it has never mounted. */
export function useLineLayout(expandedIndex: number | null): LineLayout {
  const collapsedHeight = Math.ceil(COLLAPSED_HEIGHT * useWindowDimensions().fontScale);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [expandedHeight, setExpandedHeight] = useState(collapsedHeight);

  function getOffset(index: number): number {
    const isAfterExpandedLine = expandedIndex !== null && index > expandedIndex;
    return headerHeight + index * collapsedHeight + (isAfterExpandedLine ? expandedHeight - collapsedHeight : 0);
  }

  return {
    collapsedHeight,
    getOffset,
    getItemLayout: (_lines, index) => ({
      index,
      offset: getOffset(index),
      length: index === expandedIndex ? expandedHeight : collapsedHeight,
    }),
    onHeaderLayout: (event) => setHeaderHeight(event.nativeEvent.layout.height),
    onExpandedLayout: (event) => setExpandedHeight(event.nativeEvent.layout.height),
  };
}
