import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { isDatabaseUnavailable } from '../database/database-errors.js';
import { ApiError, ERROR_STATUSES } from './api-error.js';
import type { ApiErrorBody } from './api-error.dto.js';
import { describeError, getStackFrames } from './describe-error.js';

/** Gives every failure the body `{ code, message, fields? }`. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    this.sendError(error, host.switchToHttp().getResponse<FastifyReply>());
  }

  /** Also serves Fastify's router, whose errors never reach a Nest filter. */
  sendError(error: unknown, reply: FastifyReply): void {
    const { code, message, details } = toApiError(error);
    if (code === 'internal_error') {
      this.logger.error(describeError(error), getStackFrames(error));
    } else if (code === 'service_unavailable') {
      this.logger.warn(describeError(error));
    }
    if (details.retryAfterS !== undefined) {
      reply.header('retry-after', details.retryAfterS);
    }
    const body: ApiErrorBody = { code, message, ...details };
    reply.status(ERROR_STATUSES[code]).type('application/json').send(body);
  }
}

/** Framework messages are replaced because they can quote the request. */
function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const status = getFrameworkStatus(error);
  if (status === HttpStatus.NOT_FOUND) {
    return new ApiError('not_found', 'No route matches the method and path');
  }
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
    return new ApiError('payload_too_large', 'The body exceeds the size limit');
  }
  if (status === HttpStatus.TOO_MANY_REQUESTS) {
    return new ApiError('rate_limited', 'Too many requests from this address');
  }
  if (status !== null && status < HttpStatus.INTERNAL_SERVER_ERROR) {
    return new ApiError(
      'malformed_request',
      'The URL, content type or JSON syntax is not valid',
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

function getFrameworkStatus(error: unknown): number | null {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  return error instanceof Error && 'statusCode' in error
    ? Number(error.statusCode)
    : null;
}
