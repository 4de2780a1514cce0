import { Readable } from 'node:stream';
import { create as createContentDisposition } from 'content-disposition';
import type { Download } from '../modules/files/download';

/** A private download that a browser saves instead of rendering.  */
export function createDownloadResponse({ content, fileName, contentType }: Download): Response {
  return new Response(Readable.toWeb(content) as ReadableStream, {
    headers: {
      'Content-Type': contentType,
      'Content-Disposition': createContentDisposition(fileName),
      'Cache-Control': 'private, no-store',
      'X-Content-Type-Options': 'nosniff',
    },
  });
}
