import { formatWholeNumber } from '@dhuri/domain';
import type { FileStorage } from '../../../gateways/file-storage';
import { openImageDirectory, type ImageLoader } from './image-directory';
import { openSheet, type SheetSource } from './open-sheet';
import type { ProductRow } from './parse-product-row';
import { createFileError, InvalidRowsError, quoteText, type ImportProblem } from './problems';
import { readProductRows } from './read-product-rows';
import type { SheetReader } from './sheet';

interface CatalogSource extends SheetSource {
  /** Without it, the `images` column is not read, and products keep the images that they have. */
  imagesDirectory?: string;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** A file in which every row is valid and whose images are stored. */
export interface CheckedCatalog {
  readSheet: SheetReader;
  rowNumbersBySku: Map<string, number>;
  /** Null without an images directory. */
  imageHashesByName: Map<string, string> | null;
  ignoredColumns: string[];
  /** True when rows name images, but there is no images directory. */
  areImagesSkipped: boolean;
}

/** Bounds the memory for a file that is not a catalogue at all. */
const MAX_PROBLEM_COUNT = 200_000;
const IMAGE_CONCURRENCY = 4;

function checkSku({ sku, rowNumber }: ProductRow, rowNumbersBySku: Map<string, number>): ImportProblem[] {
  if (sku === undefined) return [];
  const firstRowNumber = rowNumbersBySku.get(sku);
  if (firstRowNumber)
    return [{ rowNumber, column: 'sku', cause: `${quoteText(sku)} is also in row ${firstRowNumber}` }];

  // The copy matters: V8 keeps a whole chunk of the file alive for as long as a substring of it is referenced.
  rowNumbersBySku.set(structuredClone(sku), rowNumber);
  return [];
}

async function checkImages(
  rows: ProductRow[],
  loadImage: ImageLoader,
  hashesByName: Map<string, string>,
): Promise<ImportProblem[]> {
  const problems: ImportProblem[] = [];
  const references = rows.flatMap(({ rowNumber, imageNames = [] }) => imageNames.map((name) => ({ rowNumber, name })));
  const queue = references.values();

  async function processQueue(): Promise<void> {
    for (const { rowNumber, name } of queue) {
      if (hashesByName.has(name)) continue;
      const result = await loadImage(name);
      if ('hash' in result) hashesByName.set(structuredClone(name), result.hash);
      else problems.push({ rowNumber, column: 'images', cause: `${quoteText(name)} ${result.cause}` });
    }
  }
  await Promise.all(Array.from({ length: IMAGE_CONCURRENCY }, processQueue));
  return problems;
}

function createInvalidRowsError(problems: ImportProblem[], note = ''): InvalidRowsError {
  const rowCount = new Set(problems.map((problem) => problem.rowNumber)).size;
  return new InvalidRowsError(
    problems.sort((left, right) => left.rowNumber - right.rowNumber),
    `${formatWholeNumber(rowCount)} ${rowCount === 1 ? 'row is' : 'rows are'} invalid. Nothing was imported.${note}`,
  );
}

/** The first pass of an import. It reads the whole file and takes no database lock. */
export async function checkCatalog(storage: FileStorage, source: CatalogSource): Promise<CheckedCatalog> {
  const readSheet = await openSheet(source);
  const loadImage = source.imagesDirectory ? await openImageDirectory(storage, source.imagesDirectory) : null;
  const rowNumbersBySku = new Map<string, number>();
  const imageHashesByName = new Map<string, string>();
  const problems: ImportProblem[] = [];
  let ignoredColumns: string[] = [];
  let areImagesSkipped = false;

  for await (const { header, rows, fraction } of readProductRows(readSheet)) {
    ignoredColumns = header.ignoredColumns;
    areImagesSkipped ||= !loadImage && rows.some((row) => row.imageNames?.length);
    for (const row of rows) problems.push(...row.problems, ...checkSku(row, rowNumbersBySku));
    if (loadImage) for (const problem of await checkImages(rows, loadImage, imageHashesByName)) problems.push(problem);

    if (problems.length > MAX_PROBLEM_COUNT)
      throw createInvalidRowsError(problems, ` The rows after row ${rows.at(-1)?.rowNumber} were not checked.`);
    source.onProgress?.(fraction);
  }

  if (problems.length > 0) throw createInvalidRowsError(problems);
  if (rowNumbersBySku.size === 0) throw createFileError('The file has a header but no products');
  return {
    readSheet,
    rowNumbersBySku,
    imageHashesByName: loadImage && imageHashesByName,
    ignoredColumns,
    areImagesSkipped,
  };
}
