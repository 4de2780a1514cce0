import { Readable } from 'node:stream';
import { create as createContentDisposition } from 'content-disposition';

/** A private download that a browser saves instead of rendering. `fileName` may be a user's text. */
export function createDownloadResponse(content: Readable, file: { fileName: string; contentType: string }): Response {
  return new Response(Readable.toWeb(content) as ReadableStream, {
    headers: {
      'Content-Type': file.contentType,
      'Content-Disposition': createContentDisposition(file.fileName),
      'Cache-Control': 'private, no-store',
      'X-Content-Type-Options': 'nosniff',
    },
  });
}
