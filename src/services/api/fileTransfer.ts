import type { DeviceServices, FileUploadRequest, LocalFile } from '../device/DeviceServices';
import type { ConnectivityMonitor } from '../offline/connectivityMonitor';
import type { TokenManager } from '../session/tokenManager';
import { parseJsonBody } from './apiClient';
import { createResponseError, createTransportError } from './ApiError';
import { fetchWithTimeout } from './fetchWithTimeout';
import type { ResponseBody } from './types';

// Enough for the largest file, 10 MB, at 300 kbit/s.
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

interface FileTransferDependencies {
  apiUrl: string;
  device: DeviceServices;
  connectivity: ConnectivityMonitor;
  tokens: TokenManager;
}

type UploadOptions = Pick<FileUploadRequest, 'signal' | 'onProgress'> & { idempotencyKey: string };

export interface FileTransfer {
  /** Returns the server's id for the file. */
  uploadFile(file: LocalFile, options: UploadOptions): Promise<string>;
  /** Downloads an authorised API path into app storage under `name`. */
  downloadFile(source: { path: string; name: string }): Promise<LocalFile>;
}

export function createFileTransfer({ apiUrl, device, connectivity, tokens }: FileTransferDependencies): FileTransfer {
  function sendTransfer<Result extends { status: number }>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    return tokens.sendAuthorized((headers) => connectivity.trackRequest(() => send(headers), { isLongRunning: true }));
  }

  return {
    async uploadFile(file, { idempotencyKey, signal, onProgress }) {
      // The native HTTP clients abort an upload that stalls for 60 seconds.
      const { status, body } = await sendTransfer((headers) =>
        device.files
          .sendUpload({
            file,
            url: `${apiUrl}/files`,
            headers: { ...headers, 'Idempotency-Key': idempotencyKey },
            signal,
            onProgress,
          })
          .catch((error: unknown) => {
            throw signal.aborted ? error : createTransportError('network_error', `The upload failed: ${String(error)}`);
          }),
      );
      if (status >= 300) throw createResponseError(status, parseJsonBody(body));
      return (JSON.parse(body) as ResponseBody<'/files', 'post'>).id;
    },

    async downloadFile({ path, name }) {
      const { status, bytes, contentType } = await sendTransfer((headers) =>
        fetchWithTimeout(new Request(apiUrl + path, { headers }), DOWNLOAD_TIMEOUT_MS),
      );
      if (status >= 300) throw createResponseError(status, parseJsonBody(new TextDecoder().decode(bytes)));

      const uri = await device.files.saveDownload({ id: device.createUuid(), name }, { bytes, contentType });
      return { uri, name, contentType, sizeBytes: bytes.length };
    },
  };
}
