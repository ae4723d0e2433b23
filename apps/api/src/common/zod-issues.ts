import type { ZodError } from 'zod';

/** Returns one line that names each invalid field in `error`. */
export function formatIssues(error: ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
