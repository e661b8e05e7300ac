import * as z from 'zod/mini';

/** Lets a form's field be left empty, and otherwise holds it to the server's rule. */
export const blankAsNull = (field: z.ZodMiniType<string, string>) =>
  z.pipe(
    z.pipe(
      z.string(),
      z.transform((text) => text.trim() || null),
    ),
    z.nullable(field),
  );
