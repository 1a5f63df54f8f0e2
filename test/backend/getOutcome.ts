/** Resolves to 'accepted', or to the `kind` of the refusal. */
export const getOutcome = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'accepted',
    error => (error.cause ?? error).kind ?? String(error),
  );
