import { AppError } from '../../../errors';

export interface ImportProblem {
  /** As a spreadsheet program numbers it, counting the header and any rows above it. */
  rowNumber: number;
  /** Null when the problem concerns the whole row. */
  column: string | null;
  cause: string;
}

export class InvalidRowsError extends AppError {
  constructor(
    readonly problems: ImportProblem[],
    message: string,
  ) {
    super(422, 'invalid_rows', message, { problems });
  }
}

/** A failure of the file as a whole, after which no row can be read. */
export function createFileError(message: string): AppError {
  return new AppError(422, 'invalid_file', message);
}

const MAX_QUOTED_LENGTH = 60;

/** Quotes a cell for a message. */
export function quoteText(text: string): string {
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}
