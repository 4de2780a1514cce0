/** The longest pasted list in characters. It leaves room for the extra columns of a spreadsheet. */
export const MAX_LIST_TEXT_LENGTH = 60_000;

const CHAT_PREFIX = /^\[?(?=[^\]]*\d:\d\d)[\d/.,: \u202F]{8,24}(?:[ap]m)?(?:, [\d/]+)?(?:\]| -) [^:]{1,40}: /i;
const COURTESY_LINE =
  /^(?:(?:hi|hello|dear|sir|madam|ji|bhai|namaste|good (?:morning|afternoon|evening)|thanks|thank you|regards|ok|urgent|please|pls|kindly|send|these|items|नमस्ते|धन्यवाद|जी)[\s,.!]*)+$/i;
const HEADING_LINE = /^[^\d\t]*:$/;

export const LIST_CELL_SEPARATOR = /[\t|;]/;
export const QUANTITY_HEADING = /^(?:(?:req(?:uired|d)?|order)\.? )?(?:qty|qnty|quantity|मात्रा)\b[^\d]*$|^मात्रा$/i;

export interface PastedList {
  /** The cells of a spreadsheet's header row, if the text has one. */
  headings: string[];
  /** The lines that ask for an item, without the time and sender that a chat adds. */
  lines: string[];
}

export function splitPastedList(text: string): PastedList {
  const lines = text
    .split(/[\r\n\u2028]+/)
    .map((line) => line.replace(/[\u200B-\u200F\uFEFF]/g, '').replace(CHAT_PREFIX, ''))
    .filter((line) => /[\p{L}\d]/u.test(line) && !COURTESY_LINE.test(line.trim()) && !HEADING_LINE.test(line.trim()));

  const splitCells = (line: string): string[] => line.split(LIST_CELL_SEPARATOR).map((cell) => cell.trim());
  const isHeader = (line: string): boolean =>
    !/\d/.test(line) && splitCells(line).some((cell) => QUANTITY_HEADING.test(cell));
  const header = lines.find(isHeader);
  return { headings: header === undefined ? [] : splitCells(header), lines: lines.filter((line) => !isHeader(line)) };
}
