import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { getErrorCode } from '../database/database-errors.js';
import type { ApiError } from './api-error-responses.js';

function toApiError(exception: unknown): ApiError {
  if (!(exception instanceof HttpException)) {
    return { statusCode: HttpStatus.INTERNAL_SERVER_ERROR, message: 'Internal server error.' };
  }
  const response = exception.getResponse();
  const message =
    typeof response === 'object' && 'message' in response ? response.message : exception.message;
  return { statusCode: exception.getStatus(), message: [message].flat().join('; ') };
}

function describeError(exception: unknown): string {
  if (!(exception instanceof Error)) return typeof exception;
  if (exception.cause instanceof Error) {
    return getErrorCode(exception.cause) ?? 'connection lost or timed out';
  }
  const stackFrames = exception.stack?.replace(exception.message, '').match(/^ +at .*/gm) ?? [];
  return [exception.name, ...stackFrames].join('\n');
}

/**
 * Replaces Nest's default filter, which logs an error's message and properties. Those can contain
 * the request's coordinates, so this one logs only the route, the error code and the stack frames.
 */
@Catch()
export class RedactingExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger('HTTP');

  catch(exception: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    const apiError = toApiError(exception);
    if (apiError.statusCode >= 500) {
      const { method, routeOptions } = http.getRequest<FastifyRequest>();
      const outcome = `${apiError.statusCode}: ${describeError(exception)}`;
      this.logger.error(`${method} ${routeOptions.url} answered ${outcome}`);
    }
    http
      .getResponse<FastifyReply>()
      .status(apiError.statusCode)
      .header('Cache-Control', 'no-store')
      .send(apiError);
  }
}
