import type { Cell } from './columns';

export interface SheetRow {
  cells: Cell[];
  /** Set when the row could not be split into cells. */
  syntaxError?: string;
}

export interface SheetChunk {
  rows: SheetRow[];
  /** The part of the sheet that has been read, from 0 to 1. */
  fraction: number;
}

/** Reads a sheet from its first row. It can be called again. */
export type SheetReader = () => AsyncIterable<SheetChunk> | Iterable<SheetChunk>;
