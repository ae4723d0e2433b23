import type { PipeTransform } from '@nestjs/common';
import type { ZodType } from 'zod';
import { ApiError } from './api-error';
import { formatIssues } from './zod-issues';

/** Parses a request's body, query or parameter with `schema`, and answers 400 when it fails. */
export class ZodPipe<Output> implements PipeTransform<unknown, Output> {
  constructor(private readonly schema: ZodType<Output>) {}

  transform(value: unknown): Output {
    const result = this.schema.safeParse(value);
    if (!result.success) throw new ApiError(400, 'invalid_request', formatIssues(result.error));
    return result.data;
  }
}
