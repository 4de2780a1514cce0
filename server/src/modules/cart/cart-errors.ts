import { MAX_LINE_COUNT, MAX_TOTAL_PAISE } from '@dhuri/domain';
import { AppError } from '../../errors';

interface StockShortage {
  productId: string;
  availableQty: number;
}

/** `details.availableQty` repeats that of the first line, for a request with one line. */
export function createInsufficientStockError(lines: StockShortage[]): AppError {
  const summary = lines.map((line) => `product ${line.productId} has ${line.availableQty}`).join(', ');
  return new AppError(409, 'insufficient_stock', `qty exceeds the stock: ${summary}`, {
    availableQty: lines[0]?.availableQty,
    lines,
  });
}

export function assertLineCountAllowed(lineCount: number): void {
  if (lineCount <= MAX_LINE_COUNT) return;
  throw new AppError(422, 'too_many_lines', `The cart would have ${lineCount} lines; the limit is ${MAX_LINE_COUNT}`, {
    maxLineCount: MAX_LINE_COUNT,
  });
}

export function assertTotalAllowed(totalPaise: number): void {
  if (totalPaise <= MAX_TOTAL_PAISE) return;
  throw new AppError(422, 'total_too_large', `totalPaise ${totalPaise} exceeds the limit of ${MAX_TOTAL_PAISE}`, {
    maxTotalPaise: MAX_TOTAL_PAISE,
  });
}
