import type { Logger } from '../common/logger';
import { CallQueue, type CallPriority } from './call-queue';
import { fetchReply, parseJsonReply, type HttpReply } from './http-reply';
import { ProviderError } from './provider-error';

interface ProductOptions {
  name: string;
  baseUrl: string;
  key: string;
  callsPerSecond: number;
  logger: Logger;
}

/** Calls one Rail Data Marketplace product. Each has its own address, key and rate limit. */
export class ProductClient {
  readonly queue: CallQueue;

  constructor(private readonly options: ProductOptions) {
    this.queue = new CallQueue(options.callsPerSecond);
  }

  /** Fetches `path` and converts its JSON with `mapReply`. Retries once after an HTTP 429. */
  async get<Result>(
    path: string,
    priority: CallPriority,
    mapReply: (json: unknown) => Result,
  ): Promise<Result> {
    try {
      let reply = await this.sendRequest(path, priority);
      if (reply.status === 429) reply = await this.sendRequest(path, priority);
      return mapReply(parseJsonReply(reply));
    } catch (error) {
      if (error instanceof ProviderError) this.logFailure(error);
      throw error;
    }
  }

  private async sendRequest(path: string, priority: CallPriority): Promise<HttpReply> {
    const { baseUrl, key } = this.options;
    const url = `${baseUrl}/${path}`;
    const reply = await this.queue.run((signal) => fetchReply(url, key, signal), priority);
    if (reply.status === 429) this.queue.backOff(reply.retryAfterMs);
    else this.queue.resetBackoff();
    return reply;
  }

  private logFailure({ code, message }: ProviderError): void {
    // Shed load and callers' mistakes are not bounded by the call rate, and would flood the log.
    const level = code.startsWith('provider_') ? 'warn' : 'debug';
    this.options.logger[level]({ product: this.options.name, code }, message);
  }
}
