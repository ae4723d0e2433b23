import { PRODUCTS, type KeyedProduct } from './products';

export const MAX_BURST_REQUESTS = 20;
const BURST_WINDOW_MS = 200;

export interface Refusal {
  status: number;
  body: object;
}

export function createRefusal(status: number, faultstring: string, errorcode: string): Refusal {
  return { status, body: { fault: { faultstring, detail: { errorcode } } } };
}

/** The checks that the marketplace's gateway makes before a request reaches a product. */
export class Gateway {
  private readonly acceptedTimesByProduct = new Map<KeyedProduct, number[]>();

  constructor(private readonly hasBurstLimit: boolean) {}

  checkRequest(product: KeyedProduct, key: unknown, receivedAtMs: number): Refusal | undefined {
    if (key !== PRODUCTS[product].key) {
      return createRefusal(401, 'Invalid ApiKey', 'oauth.v2.InvalidApiKey');
    }
    if (!this.hasBurstLimit) return undefined;
    const recentTimes = (this.acceptedTimesByProduct.get(product) ?? []).filter(
      (acceptedAtMs) => acceptedAtMs > receivedAtMs - BURST_WINDOW_MS,
    );
    if (recentTimes.length >= MAX_BURST_REQUESTS) {
      return createRefusal(429, 'Too many requests', 'policies.ratelimit.SpikeArrestViolation');
    }
    this.acceptedTimesByProduct.set(product, [...recentTimes, receivedAtMs]);
    return undefined;
  }
}
