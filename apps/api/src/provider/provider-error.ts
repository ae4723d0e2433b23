import { ApiError } from '../common/api-error';

const STATUS_BY_CODE = {
  unknown_station: 400,
  unknown_service: 404,
  provider_refused: 502,
  provider_rate_limited: 502,
  provider_unavailable: 502,
  provider_invalid_reply: 502,
  overloaded: 503,
  provider_timeout: 504,
};

type ProviderErrorCode = keyof typeof STATUS_BY_CODE;

/** A provider call that gave no usable data. `message` is logged, so it never quotes a reply. */
export class ProviderError extends ApiError {
  override name = 'ProviderError';

  constructor(
    override readonly code: ProviderErrorCode,
    message: string,
  ) {
    super(STATUS_BY_CODE[code], code, message);
  }
}

export function createTimeoutError(timeoutMs: number): ProviderError {
  return new ProviderError('provider_timeout', `The provider did not answer in ${timeoutMs} ms`);
}

/** A rejection handler for optional calls. Rethrows anything but a `ProviderError`. */
export function ignoreProviderError(error: unknown): undefined {
  if (!(error instanceof ProviderError)) throw error;
}
