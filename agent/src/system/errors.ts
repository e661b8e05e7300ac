export const messageOf = (error: unknown) =>
  (error instanceof Error ? error.message : String(error)).trim();

/** The system's name for a failure, such as ENOENT. */
export const codeOf = (error: unknown) =>
  error instanceof Error && 'code' in error ? String(error.code) : undefined;
