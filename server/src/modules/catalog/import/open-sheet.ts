import { stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import { createFileError } from './problems';
import { openCsv } from './read-csv';
import { openXlsx } from './read-xlsx';
import type { SheetReader } from './sheet';

export interface SheetSource {
  path: string;
  /** Of a CSV file. The default is UTF-8. */
  encoding?: string;
  /** Needed when several sheets of a workbook hold products. */
  sheetName?: string;
}

const MEGABYTE = 1024 * 1024;
const MAX_MEGABYTES = { CSV: 200, XLSX: 20 };
/** `cfb` is the container of an XLS file and of a password-protected workbook. */
const UNSUPPORTED_EXTENSIONS = ['cfb', 'ods', 'pdf', 'docx', 'gz', 'xml'];

/** Chooses the format by content, because a renamed file keeps its format. */
export async function openSheet({ path, encoding = 'utf-8', sheetName }: SheetSource): Promise<SheetReader> {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw createFileError(`${path} is not a file`);

  const fileType = await fileTypeFromFile(path);
  if (fileType && UNSUPPORTED_EXTENSIONS.includes(fileType.ext))
    throw createFileError('The file is neither CSV nor XLSX. Save it in one of these formats, without a password');

  const format = ['xlsx', 'xlsm', 'zip'].includes(fileType?.ext ?? '') ? 'XLSX' : 'CSV';
  if (stats.size > MAX_MEGABYTES[format] * MEGABYTE)
    throw createFileError(`The file is larger than the ${format} limit of ${MAX_MEGABYTES[format]} MB`);

  return format === 'XLSX' ? openXlsx(path, sheetName) : openCsv({ path, sizeBytes: stats.size, encoding });
}
