import { crsInputSchema } from '@rightaway/shared';
import * as z from 'zod';

/** The `to` query parameter. A missing, blank or "none" value parses to null. */
export const destinationParameterSchema = z
  .string()
  .optional()
  .transform((text = '') => (/^\s*(?:none\s*)?$/i.test(text) ? null : text))
  .pipe(crsInputSchema.nullable());
