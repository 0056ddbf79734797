import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/domain/api.generated';
import type { Schemas } from '@/domain/types';

import type { Network } from './deviceServices';

const REQUEST_TIMEOUT_MS = 60_000;

export type ApiClient = Client<paths>;

/** A failed request. `status` is null when no complete response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
  }
}

export function isApiError(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function createApiClient(
  baseUrl: string,
  network: Pick<Network, 'fetch'>,
  token?: string,
): ApiClient {
  return createClient<paths>({
    baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch: (request) => network.fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }),
  });
}

interface ApiOutcome<Data> {
  data?: Data;
  error?: Partial<Schemas['ErrorResponse']>;
  response: Response;
}

/** Returns the body of a successful call, and throws an `ApiError` for anything else. */
export async function readResponse<Data>(call: Promise<ApiOutcome<Data>>): Promise<Data> {
  const outcome = await call.catch((cause: unknown) => {
    const message = "Can't reach Finegram. Check your connection and try again.";
    throw new ApiError(null, 'unreachable', message, { cause });
  });
  // openapi-fetch sets `data` on every successful response that has a body.
  if (outcome.response.ok) return outcome.data as Data;
  // A proxy's error page has neither field.
  const { code = 'unavailable', message = 'Finegram is unavailable. Try again in a moment.' } =
    outcome.error ?? {};
  throw new ApiError(outcome.response.status, code, message);
}
