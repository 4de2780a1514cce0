import type { Schema } from '../services/api/types';

export type FileKind = Schema<'StoredFile'>['kind'];
export type Attachment = Schema<'StoredFile'> & { url: string };

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Guesses the kind before upload. The server decides it from the content. */
export function guessFileKind({ name, contentType }: { name: string; contentType: string }): FileKind | null {
  // Drawings come first, because Android reports them as `image/vnd.dwg` and `image/vnd.dxf`.
  if (/\.(dxf|dwg|step|stp)$/i.test(name)) return 'drawing';
  if (contentType === 'application/pdf' || /\.pdf$/i.test(name)) return 'pdf';
  if (contentType.startsWith('image/') || /\.(jpe?g|png|webp|hei[cf])$/i.test(name)) return 'image';
  return null;
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  return `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}
