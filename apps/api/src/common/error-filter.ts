import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { ErrorReply } from '@rightaway/shared';
import type { FastifyReply } from 'fastify';
import { ApiError } from './api-error';
import type { Logger } from './logger';

export const MAX_BODY_BYTES = 4096;

/** Converts a 4xx that Nest or Fastify raised before any controller ran. */
export function toClientError(status: number, message: string): ApiError {
  if (status === 404) return new ApiError(404, 'not_found', 'No such route');
  if (status === 413) {
    return new ApiError(413, 'body_too_large', `The request body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  return new ApiError(400, 'invalid_request', message);
}

export function sendError(reply: FastifyReply, { status, code, message }: ApiError): void {
  const body: ErrorReply = { error: { code, message } };
  reply.status(status).header('cache-control', 'no-store').send(body);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse<FastifyReply>(), this.toApiError(error));
  }

  private toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    if (error instanceof HttpException && error.getStatus() < 500) {
      return toClientError(error.getStatus(), error.message);
    }
    this.logger.error({ err: error }, 'Unhandled error');
    return new ApiError(500, 'internal_error', 'The server failed to handle the request');
  }
}
