import { clear, del, get, set } from 'idb-keyval';

import type { FileService } from '../../src/services/device/DeviceServices';

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps unsent files in IndexedDB, and turns sharing into a browser download. */
export const browserFiles: FileService = {
  storeUpload: async ({ id }, sourceUri) => set(id, await readBlob(sourceUri)),

  getUploadUri: async ({ id }) => URL.createObjectURL((await get<Blob>(id)) ?? new Blob()),

  async sendUpload({ file, url, headers, signal, onProgress }) {
    const body = new FormData();
    body.append('file', await readBlob(file.uri), file.name);

    // Unlike fetch, XMLHttpRequest reports upload progress.
    const request = new XMLHttpRequest();
    return new Promise((resolve, reject) => {
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = ({ type }) => reject(new Error(`XMLHttpRequest ${type} event.`));
      signal.addEventListener('abort', () => request.abort());
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.send(body);
    });
  },

  deleteUpload: ({ id }) => del(id),

  deleteAllUploads: () => clear(),

  createDownload(_key, contentType) {
    const chunks: BlobPart[] = [];
    return {
      append: (chunk) => chunks.push(chunk),
      getUri: () => URL.createObjectURL(new Blob(chunks, { type: contentType })),
    };
  },

  // Downloads are object URLs, which end with the page.
  deleteAllDownloads: async () => undefined,

  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
