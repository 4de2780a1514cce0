import { z } from '@hono/zod-openapi';
import { fileKind } from '../../db/schema/files';
import { IdParamsSchema, IdSchema } from '../../fields';

export const StoredFileSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    kind: z.enum(fileKind.enumValues),
    contentType: z.string(),
    sizeBytes: z.int(),
  })
  .openapi('StoredFile');

export const AttachmentSchema = z
  .object({ ...StoredFileSchema.shape, url: z.string().openapi({ description: 'Path of the authorised download.' }) })
  .openapi('Attachment');

/** The path of an attachment: the id of its record, and its own. */
export const AttachmentParamsSchema = IdParamsSchema.extend({ fileId: IdSchema });

export const UploadFormSchema = z.object({ file: z.instanceof(File).openapi({ type: 'string', format: 'binary' }) });

export type StoredFile = z.infer<typeof StoredFileSchema>;
export type Attachment = z.infer<typeof AttachmentSchema>;
