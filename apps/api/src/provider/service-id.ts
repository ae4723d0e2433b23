import * as z from 'zod';

/** The provider's ids are opaque. This checks only that one is safe as a URL path segment. */
export const serviceIdSchema = z
  .string()
  .regex(/^(?!\.+$)[!-~]{1,64}$/, 'must be 1 to 64 printable ASCII characters, not all dots');
