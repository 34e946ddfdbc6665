/** An expected failure. Users read the translation of `errors.<code>`, filled with `values`. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly values: Record<string, string | number> = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof AppError ? error.code : null;
}
