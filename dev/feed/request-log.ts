import type { Product } from './products';

const MAX_LOG_LENGTH = 10_000;

export interface LoggedRequest {
  product: Product;
  /** The provider's name for the call, such as GetDepBoardWithDetails. */
  operation: string;
  url: string;
  /** The path and query parameters: crs, time, rid, filterCRS, services and so on. */
  parameters: Partial<Record<string, string>>;
  /** From performance.now(), not the stand-in's clock. */
  receivedAtMs: number;
}

/** Counts every request, and keeps the most recent ones. */
export class RequestLog {
  private requests: LoggedRequest[] = [];
  private readonly countByProduct = new Map<Product, number>();

  addRequest(request: LoggedRequest): void {
    this.countByProduct.set(request.product, this.getCount(request.product) + 1);
    this.requests.push(request);
    if (this.requests.length > MAX_LOG_LENGTH) this.requests.shift();
  }

  getRequests(product?: Product): LoggedRequest[] {
    return this.requests.filter((request) => !product || request.product === product);
  }

  getCount(product?: Product): number {
    if (product) return this.countByProduct.get(product) ?? 0;
    return [...this.countByProduct.values()].reduce((total, count) => total + count, 0);
  }

  clear(): void {
    this.requests = [];
    this.countByProduct.clear();
  }
}
