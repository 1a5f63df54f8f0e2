/**
 * A failure whose cause can be explained to the user. `kind` selects the catalogue message,
 * `details` fills its placeholders, and `message` is technical English for developers.
 */
export class AppError<Kind extends string = string> extends Error {
  constructor(
    readonly kind: Kind,
    message: string,
    readonly details: Record<string, string | number> = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function hasErrorKind(error: unknown, kind: string): boolean {
  return error instanceof AppError && error.kind === kind;
}
