type ErrorStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 502 | 503;

/** An expected failure of a use case. The app maps `code` to the user's words; `message` is technical English. */
export class AppError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

interface FieldError {
  /** Dotted path of the field, such as `billingAddress.pincode` or `lines.0.qty`. */
  path: string;
  message: string;
}

export function createValidationError(fields: FieldError[]): AppError {
  const summary = fields.map((field) => `${field.path || 'body'}: ${field.message}`).join('; ');
  return new AppError(400, 'invalid_input', summary, { fields });
}

/** Also the answer for another company's record, so that its existence is not revealed. */
export function createNotFoundError(resource: string): AppError {
  return new AppError(404, 'not_found', `${resource} was not found`);
}

export function requireFound<Row>(row: Row | undefined | null, resource: string): Row {
  if (row === undefined || row === null) throw createNotFoundError(resource);
  return row;
}
