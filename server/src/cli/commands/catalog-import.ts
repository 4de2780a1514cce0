import { resolve } from 'node:path';
import { formatWholeNumber } from '@dhuri/domain';
import { InvalidArgumentError, type Command } from 'commander';
import type { Context } from '../../context';
import type { FileStorage } from '../../gateways/file-storage';
import { checkCatalog, type CheckedCatalog } from '../../modules/catalog/import/check-catalog';
import { compareCatalog, type ImportCounts } from '../../modules/catalog/import/compare-catalog';
import { importCatalog } from '../../modules/catalog/import/import-catalog';
import { setHandler, type CliRuntime, type CommandOutput } from '../cli';
import { findOneCompany, parseCompanyReference } from '../find-company';
import { showProgress } from '../progress';

interface ImportInput {
  seller: string;
  file: string;
  images?: string;
  sheet?: string;
  encoding: string;
  dryRun?: boolean;
}

function parseEncoding(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError('Expected an encoding such as utf-8, windows-1252 or utf-16le.');
  }
}

/** A dry run decodes every image, as an import does, but keeps none. */
function getImageStorage({ storage }: Context, input: ImportInput): FileStorage {
  return input.dryRun ? { ...storage, write: async () => {} } : storage;
}

function describeImport(counts: ImportCounts, catalog: CheckedCatalog, input: ImportInput): CommandOutput {
  const { ignoredColumns, areImagesSkipped } = catalog;
  const created = formatWholeNumber(counts.createdCount);
  const updated = formatWholeNumber(counts.updatedCount);
  const unchanged = formatWholeNumber(counts.unchangedCount);
  const lines = [
    input.dryRun
      ? `The file is valid: ${created} to create, ${updated} to update, ${unchanged} unchanged. Nothing was imported.`
      : `Imported the catalogue: ${created} created, ${updated} updated, ${unchanged} unchanged.`,
    ignoredColumns.length > 0 && `Ignored columns: ${ignoredColumns.join(', ')}.`,
    areImagesSkipped && 'The file names images. Pass --images to import them.',
  ];
  const data = { ...counts, ignoredColumns, areImagesSkipped, isDryRun: Boolean(input.dryRun) };
  return { data, text: lines.filter(Boolean).join('\n') };
}

export function registerImportCommand(parent: Command, runtime: CliRuntime): void {
  const command = parent
    .command('import')
    .description("create or update a verified seller's products by SKU; all or nothing")
    .argument('<file>', 'CSV or XLSX, in the format of docs/operator.md')
    .requiredOption('--seller <seller>', 'GSTIN or company id', parseCompanyReference)
    .option('--images <directory>', 'holds the files that the images column names')
    .option('--sheet <name>', 'when several sheets of a workbook hold products')
    .option('--encoding <name>', 'of a CSV file', parseEncoding, 'utf-8')
    .option('--dry-run', 'check the file and change nothing');

  setHandler<ImportInput>(runtime, command, async ({ context, input, commitChange }) => {
    const { id: sellerId } = await findOneCompany(context.db, input.seller, {
      kind: 'seller',
      verification: 'verified',
    });
    const catalog = await showProgress(runtime, 'Checking', (onProgress) =>
      checkCatalog(getImageStorage(context, input), {
        path: resolve(runtime.workingDirectory, input.file),
        imagesDirectory: input.images && resolve(runtime.workingDirectory, input.images),
        sheetName: input.sheet,
        encoding: input.encoding,
        onProgress,
      }),
    );
    if (input.dryRun) {
      const { counts } = await showProgress(runtime, 'Matching', (onProgress) =>
        compareCatalog(context.db, { sellerId, catalog, onProgress }),
      );
      return describeImport(counts, catalog, input);
    }

    return commitChange(async (tx) => {
      const counts = await showProgress(runtime, 'Saving  ', (onProgress) =>
        importCatalog(tx, { sellerId, catalog, onProgress }),
      );
      return { subjectId: sellerId, details: { ...counts }, ...describeImport(counts, catalog, input) };
    });
  });
}
