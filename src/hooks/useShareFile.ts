import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppServices } from '../context/AppServicesContext';

interface RemoteFile {
  /** An authorised API path, with its query string if any. */
  path: string;
  /** The file name that the user sees, with its extension. */
  name: string;
}

/** Downloads a file and opens the share sheet for it. */
export function useShareFile(): UseMutationResult<void, Error, RemoteFile> {
  const { device, fileTransfer } = useAppServices();

  return useMutation({
    mutationFn: async (source: RemoteFile) => device.files.shareFile(await fileTransfer.downloadFile(source)),
  });
}
