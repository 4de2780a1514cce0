import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { createMissingHeaderError, isHeaderRow, MAX_HEADER_ROW_NUMBER } from './columns';
import { createFileError } from './problems';
import type { SheetChunk, SheetReader, SheetRow } from './sheet';

interface CsvFile {
  path: string;
  sizeBytes: number;
  encoding: string;
}

interface CsvDialect {
  delimiter: string;
  newline: '\n' | '\r';
}

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 256 * 1024;
/** Without a limit, one unclosed quotation mark makes the parser buffer the rest of the file. */
const MAX_ROW_BYTES = 4 * CHUNK_BYTES;

async function* readText({ path, encoding }: CsvFile): AsyncGenerator<string> {
  const decoder = new TextDecoderStream(encoding, { fatal: true });
  try {
    yield* Readable.toWeb(createReadStream(path, { highWaterMark: CHUNK_BYTES })).pipeThrough(decoder);
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    throw createFileError(
      `The file is not ${encoding} text. Save it as "CSV UTF-8" or XLSX, or pass --encoding: ` +
        'windows-1252 for Excel\'s plain "CSV", utf-16le for its "Unicode Text"',
    );
  }
}

/** The delimiter is the one that splits a row into the header. Counting cells would be misled by a title above it. */
async function findDialect(file: CsvFile): Promise<CsvDialect> {
  for await (const text of readText(file)) {
    // CRLF needs no case of its own, because cells are trimmed.
    const newline = text.includes('\n') ? '\n' : '\r';
    const delimiter = DELIMITERS.find((delimiter) =>
      Papa.parse<string[]>(text, { delimiter, newline, preview: MAX_HEADER_ROW_NUMBER }).data.some(isHeaderRow),
    );
    if (delimiter) return { delimiter, newline };
    break;
  }
  throw createMissingHeaderError();
}

function convertRows({ data, errors }: Papa.ParseResult<string[]>): SheetRow[] {
  const malformedIndexes = new Set(errors.map((error) => error.row));
  return data.map((cells, index) =>
    malformedIndexes.has(index)
      ? { cells, syntaxError: 'has an unmatched quotation mark; write "" for a " inside a quoted cell' }
      : { cells },
  );
}

function readChunks(file: CsvFile, dialect: CsvDialect): AsyncIterable<SheetChunk> {
  const input = Readable.from(readText(file), { highWaterMark: 1 });
  const output = new Readable({ objectMode: true, highWaterMark: 1, read: () => input.resume() });
  output.once('close', () => input.destroy());
  let rowCount = 0;
  let readBytes = 0;
  let unfinishedRowBytes = 0;

  Papa.parse<string[]>(input, {
    ...dialect,
    chunk(result) {
      rowCount += result.data.length;
      readBytes += CHUNK_BYTES;
      unfinishedRowBytes = result.data.length > 0 ? 0 : unfinishedRowBytes + CHUNK_BYTES;
      if (unfinishedRowBytes > MAX_ROW_BYTES)
        throw createFileError(`Row ${rowCount + 1} is longer than 1 MB; look for an unmatched quotation mark in it`);

      const chunk: SheetChunk = { rows: convertRows(result), fraction: Math.min(1, readBytes / file.sizeBytes) };
      if (!output.push(chunk)) input.pause();
    },
    complete: () => output.push(null),
    error: (error) => output.destroy(error),
  });
  return output;
}

export async function openCsv(file: CsvFile): Promise<SheetReader> {
  const dialect = await findDialect(file);
  return () => readChunks(file, dialect);
}
