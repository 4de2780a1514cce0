import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { hideActionToast } from './toast';

const useOpenSheetsStore = create<{ closeCallbacks: (() => void)[] }>(() => ({ closeCallbacks: [] }));

/** Registers a sheet while `isOpen`, and withdraws a toast action of the screen behind it. `closeOpenSheets` calls `onClose`. */
export function useOpenSheetRegistration(isOpen: boolean, onClose: () => void): void {
  const handleClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    hideActionToast();
    const closeSheet = () => handleClose();
    useOpenSheetsStore.setState(({ closeCallbacks }) => ({ closeCallbacks: [...closeCallbacks, closeSheet] }));
    return () =>
      useOpenSheetsStore.setState(({ closeCallbacks }) => ({
        closeCallbacks: closeCallbacks.filter((callback) => callback !== closeSheet),
      }));
  }, [isOpen]);
}

export function useHasOpenSheet(): boolean {
  return useOpenSheetsStore((state) => state.closeCallbacks.length > 0);
}

export function closeOpenSheets(): void {
  for (const closeSheet of useOpenSheetsStore.getState().closeCallbacks) closeSheet();
}
