import { useMutation } from '@tanstack/react-query';
import { showToast } from '../components/toast';
import { useAppServices } from '../context/AppServicesContext';
import { useErrorMessage } from './useErrorMessage';

interface RemoteFile {
  /** An authorised API path, with its query string if any. */
  path: string;
  /** The file name that the user sees, with its extension. */
  name: string;
}

export interface ShareAction {
  share: () => void;
  isSharing: boolean;
}

/** `share` downloads `file` and opens the share sheet for it. A failure is shown in a toast. */
export function useShareAction(file: RemoteFile): ShareAction {
  const { device, fileTransfer } = useAppServices();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: async (source: RemoteFile) => device.files.shareFile(await fileTransfer.downloadFile(source)),
    onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
  });
  return { share: () => mutate(file), isSharing: isPending };
}
