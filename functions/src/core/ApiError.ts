/** A refusal. The app explains `kind` to the user, with `details` in its placeholders. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly kind: string,
    message: string,
    readonly details: Record<string, string | number> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
