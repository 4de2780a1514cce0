import { create } from 'zustand';
import { i18next } from '../i18n';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmStore = create<{ request: ConfirmRequest | null }>(() => ({ request: null }));

export function resolveConfirmRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

/** Opens the root dialog and resolves to the user's answer. A dialog that is already open resolves to false. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  resolveConfirmRequest(false);
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18next.t('discard.title'),
    message: i18next.t('discard.message'),
    confirmLabel: i18next.t('discard.confirm'),
    cancelLabel: i18next.t('discard.cancel'),
    isDestructive: true,
  });
}
