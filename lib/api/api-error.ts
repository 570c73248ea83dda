import { AxiosError, isAxiosError } from 'axios';

import { i18n } from '@/lib/i18n';

import type { ErrorCode, FieldErrorCode } from './generated';
import { zProblem } from './generated/zod.gen';

export type ApiErrorCode =
  ErrorCode | 'network_unreachable' | 'request_timeout' | 'unexpected_error';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** The HTTP status; undefined if no response arrived. */
    readonly status?: number,
    readonly fieldErrors: Record<string, FieldErrorCode> = {},
  ) {
    super(`API request failed: code=${code}, status=${status ?? 'none'}`);
    this.name = 'ApiError';
  }
}

/** Reads a failed response, whose body is a problem unless a proxy produced it. */
export function parseErrorResponse(status: number, body: unknown): ApiError {
  const problem = zProblem.safeParse(body);
  if (problem.success) return new ApiError(problem.data.code, status, problem.data.fieldErrors);
  if (status === 401) return new ApiError('unauthenticated', status);
  return new ApiError(status >= 500 ? 'service_unavailable' : 'unexpected_error', status);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) {
    return new ApiError('unexpected_error');
  }
  if (error.response) return parseErrorResponse(error.response.status, error.response.data);
  const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
  return new ApiError(isTimeout ? 'request_timeout' : 'network_unreachable');
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return Boolean(error) && toApiError(error).code === code;
}

export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.codes.${toApiError(error).code}`);
}

/** Returns a translated message per field name, in the shape of Formik's `setErrors`. */
export function getFieldErrorMessages(error: unknown): Record<string, string> {
  return Object.fromEntries(
    Object.entries(toApiError(error).fieldErrors).map(([fieldName, code]) => [
      fieldName,
      i18n.t(`errors.fields.${code}`),
    ]),
  );
}
