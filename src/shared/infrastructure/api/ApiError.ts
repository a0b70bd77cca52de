import { isAxiosError } from 'axios';
import { i18n } from '@/shared/i18n';
import type { components } from './schema.generated';

type ErrorBody = components['schemas']['ErrorResponse'];

/** A failed call. `status` is null when no response arrived; `message` is in the user's words. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(
    readonly status: number | null,
    body?: Partial<ErrorBody>,
  ) {
    super(
      body?.message ??
        i18n.t(status ? 'common.errors.unknown' : 'common.errors.unreachable'),
    );
    this.code = body?.code ?? 'unknown';
    this.fieldErrors = body?.fieldErrors ?? {};
  }
}

export function toApiError(error: unknown): unknown {
  return isAxiosError<ErrorBody>(error)
    ? new ApiError(error.response?.status ?? null, error.response?.data)
    : error;
}

/** Whether the server answered that it will not accept this request, however often it is sent. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status < 500 &&
    ![401, 408, 429].includes(error.status)
  );
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : i18n.t('common.errors.unknown');
}
