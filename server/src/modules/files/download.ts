import type { Readable } from 'node:stream';

/** A file that a use case has authorised and opened. */
export interface Download {
  content: Readable;
  /** May be a user's text. */
  fileName: string;
  contentType: string;
}
