import { isAxiosError } from 'axios';

import { i18n } from '@/locales';

import type { Schemas } from './types';

/** The server's problem response, if the error carries one. */
export function getProblem(error: unknown): Schemas['Problem'] | undefined {
  const body = isAxiosError<Schemas['Problem'] | undefined>(error) ? error.response?.data : undefined;
  // A proxy's error page has no `code`.
  return body?.code ? body : undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** True when no response arrived: offline, unreachable or timed out. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** True when the requested resource is missing, hidden, revoked or forbidden. */
export function isUnavailableError(error: unknown): boolean {
  return [403, 404, 410].includes(getErrorStatus(error) ?? 0);
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  return isConnectionError(error) || status === 408 || status === 429 || status >= 500;
}

export function getErrorMessage(error: unknown): string {
  return (
    getProblem(error)?.message ??
    i18n.t(isConnectionError(error) ? 'common.error.connection' : 'common.error.unexpected')
  );
}
