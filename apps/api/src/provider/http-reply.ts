import { readLimitedBody } from '../common/limited-body';
import { ProviderError } from './provider-error';

const MAX_REPLY_BYTES = 8 * 1024 * 1024;

export interface HttpReply {
  status: number;
  body: string;
  /** 0 when the reply has no `Retry-After` in seconds. */
  retryAfterMs: number;
}

async function readBody(stream: AsyncIterable<Uint8Array>): Promise<string> {
  const body = await readLimitedBody(stream, MAX_REPLY_BYTES);
  if (!body) {
    const message = `The provider's reply exceeds ${MAX_REPLY_BYTES} bytes`;
    throw new ProviderError('provider_invalid_reply', message);
  }
  return new TextDecoder().decode(body);
}

export async function fetchReply(
  url: string,
  key: string,
  signal: AbortSignal,
): Promise<HttpReply> {
  try {
    const response = await fetch(url, {
      // The provider's gateway refuses some HTTP libraries' default user agents.
      headers: { 'x-apikey': key, accept: 'application/json', 'user-agent': 'Rightaway/1.0' },
      // Following a redirect would send the key to another address.
      redirect: 'manual',
      signal,
    });
    return {
      status: response.status,
      body: response.body ? await readBody(response.body) : '',
      retryAfterMs: (Number(response.headers.get('retry-after')) || 0) * 1000,
    };
  } catch (error) {
    if (error instanceof ProviderError) throw error;
    throw new ProviderError('provider_unavailable', 'The connection to the provider failed');
  }
}

/** A wrong product address also gives a 404, so the body must be about the service itself. */
function reportsUnknownService({ status, body }: HttpReply): boolean {
  const isAboutService = /"Message"\s*:\s*"(?:[^"]{0,100} )?(?:rid|service)[ ."]/i.test(body);
  return (status === 400 || status === 404) && isAboutService;
}

function createStatusError(reply: HttpReply): ProviderError {
  const { status, body } = reply;
  if (status === 400 && /invalid crs/i.test(body)) {
    return new ProviderError('unknown_station', 'The provider does not know the station code');
  }
  if (reportsUnknownService(reply)) {
    return new ProviderError('unknown_service', 'The provider does not know the serviceId');
  }
  if (status === 401 || status === 403) {
    return new ProviderError('provider_refused', `The provider refused the key (HTTP ${status})`);
  }
  const code = status === 429 ? 'provider_rate_limited' : 'provider_unavailable';
  return new ProviderError(code, `The provider answered HTTP ${status}`);
}

export function parseJsonReply(reply: HttpReply): unknown {
  if (reply.status !== 200) throw createStatusError(reply);
  try {
    return JSON.parse(reply.body);
  } catch {
    throw new ProviderError('provider_invalid_reply', "The provider's reply is not JSON");
  }
}
