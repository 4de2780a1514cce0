import type { DeviceServices, DownloadedFile, FileUploadRequest, LocalFile } from '../device/DeviceServices';
import type { ConnectivityMonitor } from '../offline/connectivityMonitor';
import type { TokenManager } from '../session/tokenManager';
import { parseJsonBody } from './apiClient';
import { createResponseError, createTransportError } from './ApiError';
import { fetchWithTimeout } from './fetchWithTimeout';
import type { ResponseBody } from './types';

// The native HTTP clients apply the same limit to a stalled upload.
const STALL_TIMEOUT_MS = 60_000;

type DownloadResult = { status: number; file: DownloadedFile } | { status: number; errorBody: unknown };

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
  downloadFile(source: { path: string; name: string }): Promise<DownloadedFile>;
}

export function createFileTransfer({ apiUrl, device, connectivity, tokens }: FileTransferDependencies): FileTransfer {
  function sendTransfer<Result extends { status: number }>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    return tokens.sendAuthorized((headers) => connectivity.trackRequest(() => send(headers), { isLongRunning: true }));
  }

  /** Writes chunk by chunk, because a year's invoices can be larger than the phone's free memory. */
  async function saveResponse(response: Response, name: string, restartTimeout: () => void): Promise<DownloadResult> {
    const { status } = response;
    if (!response.ok || !response.body) return { status, errorBody: parseJsonBody(await response.text()) };

    const contentType = response.headers.get('Content-Type') ?? 'application/octet-stream';
    const writer = device.files.createDownload({ id: device.createUuid(), name }, contentType);
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      writer.append(chunk.value);
      restartTimeout();
    }
    return { status, file: { uri: writer.getUri(), name, contentType } };
  }

  return {
    async uploadFile(file, { idempotencyKey, signal, onProgress }) {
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
      const result = await sendTransfer((headers) =>
        fetchWithTimeout(new Request(apiUrl + path, { headers }), STALL_TIMEOUT_MS, (response, restartTimeout) =>
          saveResponse(response, name, restartTimeout),
        ),
      );
      if ('errorBody' in result) throw createResponseError(result.status, result.errorBody);
      return result.file;
    },
  };
}
