import { MAX_IMAGE_PIXELS } from '@dhuri/domain';
import { fileTypeFromBuffer } from 'file-type';
import type { FileKind } from '../../db/schema/files';
import { AppError } from '../../errors';

interface InspectedUpload {
  kind: FileKind;
  contentType: string;
  extension: string;
  content: Buffer;
}

const KINDS_BY_EXTENSION: Record<string, FileKind> = {
  jpg: 'image',
  png: 'image',
  webp: 'image',
  pdf: 'pdf',
  dwg: 'drawing',
};

const DRAWING_FORMAT = { kind: 'drawing', contentType: 'application/octet-stream' } as const;

/** What file-type does not detect. Billing programs can write line breaks before a PDF, and a DXF can open with 999 comments. */
const TEXT_SIGNATURES = [
  { pattern: /^\s*%PDF-/, format: { kind: 'pdf', contentType: 'application/pdf', extension: 'pdf' } },
  { pattern: /^\s*ISO-10303-21;/, format: { ...DRAWING_FORMAT, extension: 'step' } },
  {
    pattern: /^(AutoCAD Binary DXF|(\s*999\r?\n.*\r?\n)*\s*0\r?\nSECTION)/,
    format: { ...DRAWING_FORMAT, extension: 'dxf' },
  },
] as const;
const SIGNATURE_BYTES = 1024;

/** Re-encodes a photo upright and without metadata, which can hold GPS coordinates. */
async function removeImageMetadata(content: Buffer): Promise<Buffer> {
  // Imported on first use, because libvips adds about 30 MB to an idle process.
  const { default: sharp } = await import('sharp');
  const rejectUnreadable = (): never => {
    throw new AppError(415, 'image_unreadable', 'file is a damaged or incomplete image');
  };

  const { width, height } = await sharp(content, { limitInputPixels: false }).metadata().catch(rejectUnreadable);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new AppError(413, 'image_too_large', `file is ${width} × ${height} pixels; the limit is 50 megapixels`);
  }
  return sharp(content, { failOn: 'error' }).autoOrient().toBuffer().catch(rejectUnreadable);
}

/** Identifies an upload by its content. The name and the declared type are not trusted. */
export async function inspectUpload(content: Buffer): Promise<InspectedUpload> {
  const fileType = await fileTypeFromBuffer(content);
  const kind = fileType && KINDS_BY_EXTENSION[fileType.ext];
  if (fileType && kind) {
    const storedContent = kind === 'image' ? await removeImageMetadata(content) : content;
    return { kind, contentType: fileType.mime, extension: fileType.ext, content: storedContent };
  }

  const header = new TextDecoder().decode(content.subarray(0, SIGNATURE_BYTES));
  const signature = TEXT_SIGNATURES.find(({ pattern }) => pattern.test(header));
  if (signature) return { ...signature.format, content };

  throw new AppError(415, 'unsupported_file_type', 'The content of file is not JPEG, PNG, WebP, PDF, DXF, DWG or STEP');
}
