import { create } from 'zustand';

interface Toast {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'danger' | 'info';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows and announces `toast`, with a haptic, in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** An action such as Undo applies to the screen that offered it, so call this when the screen changes or is covered. */
export function hideActionToast(): void {
  if (useToastStore.getState().toast?.action) hideToast();
}
