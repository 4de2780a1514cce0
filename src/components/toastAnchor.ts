import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { create } from 'zustand';

/** The bars at the bottom of the focused screen, which a toast must not cover. */
interface ToastAnchor {
  footerHeight: number;
  /** Includes the safe-area inset. Undefined on a screen without tabs. */
  tabBarHeight?: number;
}

const DEFAULT_ANCHOR: ToastAnchor = { footerHeight: 0 };

export const useToastAnchorStore = create<{ anchor: ToastAnchor }>(() => ({ anchor: DEFAULT_ANCHOR }));

/** Keeps toasts above the calling screen's footer and tab bar while it is focused. */
export function useToastAnchor(footerHeight: number): void {
  const tabBarHeight = use(BottomTabBarHeightContext);

  useFocusEffect(
    useCallback(() => {
      const anchor = { footerHeight, tabBarHeight };
      useToastAnchorStore.setState({ anchor });
      // A pushed screen sets its anchor before the previous screen loses focus.
      return () =>
        useToastAnchorStore.setState((state) => (state.anchor === anchor ? { anchor: DEFAULT_ANCHOR } : state));
    }, [footerHeight, tabBarHeight]),
  );
}
