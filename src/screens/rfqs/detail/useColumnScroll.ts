import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spacing } from '../../../constants/theme';

/** The movement that decides whether a drag scrolls the columns or the list. */
const DIRECTION_THRESHOLD = 10;

export interface ColumnScroll {
  offset: SharedValue<number>;
  gesture: PanGesture;
  hasPreviousColumns: boolean;
  hasNextColumns: boolean;
  scrollByPage: (direction: -1 | 1) => void;
}

/**
 * Holds the one horizontal offset that every row of the comparison follows. The rows are cells of a vertical list,
 * so they cannot share a horizontal scroll view.
 */
export function useColumnScroll(columnCount: number, columnWidth: number): ColumnScroll {
  const { width: windowWidth } = useWindowDimensions();
  const maxOffset = Math.max(0, Math.round(columnCount * columnWidth - windowWidth));
  const offset = useSharedValue(0);
  const [hasPreviousColumns, setHasPreviousColumns] = useState(false);
  const [hasNextColumns, setHasNextColumns] = useState(maxOffset > 0);

  useEffect(() => offset.set((current) => Math.min(current, maxOffset)), [offset, maxOffset]);
  useAnimatedReaction(
    () => ({ hasPrevious: offset.get() > 0, hasNext: offset.get() < maxOffset }),
    ({ hasPrevious, hasNext }) => {
      if (hasPrevious !== hasPreviousColumns) scheduleOnRN(setHasPreviousColumns, hasPrevious);
      if (hasNext !== hasNextColumns) scheduleOnRN(setHasNextColumns, hasNext);
    },
  );

  const gesture = Gesture.Pan()
    .enabled(maxOffset > 0)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    // Leaves the screen's edge to the back gesture.
    .hitSlop({ left: -spacing.xl })
    .onChange(({ changeX }) => offset.set(clamp(offset.get() - changeX, 0, maxOffset)))
    .onEnd(({ velocityX }) => offset.set(withDecay({ velocity: -velocityX, clamp: [0, maxOffset] })));

  function scrollByPage(direction: -1 | 1): void {
    const columnIndex = Math.round(offset.get() / columnWidth) + direction * Math.floor(windowWidth / columnWidth);
    offset.set(withTiming(clamp(columnIndex * columnWidth, 0, maxOffset)));
  }

  return { offset, gesture, scrollByPage, hasPreviousColumns, hasNextColumns };
}
