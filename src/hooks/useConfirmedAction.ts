import { confirmAction } from '../components/confirmAction';
import { showToast } from '../components/toast';
import type { Namespace } from '../i18n';
import { useErrorMessage } from './useErrorMessage';

interface ConfirmedAction {
  /** Without it, the request is sent at once. */
  confirmation?: Parameters<typeof confirmAction>[0];
  sendRequest: () => Promise<unknown>;
  successMessage: string;
}

/**
 * Returns a function that asks for confirmation, sends the request and shows the result in a toast. It resolves to
 * true when the request succeeded, and never rejects. `namespace` holds the messages of the request's error codes.
 */
export function useConfirmedAction(namespace: Namespace): (action: ConfirmedAction) => Promise<boolean> {
  const getErrorMessage = useErrorMessage(namespace);

  return async ({ confirmation, sendRequest, successMessage }) => {
    if (confirmation && !(await confirmAction(confirmation))) return false;
    try {
      await sendRequest();
      showToast({ message: successMessage });
      return true;
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
      return false;
    }
  };
}
