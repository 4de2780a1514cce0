import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppServices } from '../context/AppServicesContext';
import type { Attachment } from '../utils/files';
import type { DownloadedFile } from '../services/device/DeviceServices';

/** Downloads a private image into the directory that sign-out deletes, rather than into the shared image cache. */
export function useAttachmentPreview({ url, name }: Attachment): UseQueryResult<DownloadedFile> {
  const { fileTransfer } = useAppServices();

  return useQuery({
    queryKey: ['attachments', url],
    queryFn: () => fileTransfer.downloadFile({ path: url, name }),
    // An attachment never changes.
    staleTime: (query) => (query.state.data ? 'static' : 0),
    meta: { persist: false },
  });
}
