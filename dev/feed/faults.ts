import * as z from 'zod';
import type { LoggedRequest } from './request-log';

const faultSchema = z.strictObject({
  /** Real milliseconds to wait before replying. Combines with any other effect. */
  latencyMs: z.number().nonnegative().optional(),
  /** Never replies. */
  hang: z.boolean().optional(),
  status: z.int().min(200).max(599).optional(),
  /** Raw text in place of the reply, with status 200 unless `status` is given. */
  body: z.string().optional(),
  servicesUnavailable: z.boolean().optional(),
  /** Adds one malformed row to a board. */
  unreadableRow: z.boolean().optional(),

  /** Limits the fault to one product. */
  product: z.enum(['board', 'service', 'reference', 'timetable']).optional(),
  /** Limits the fault to one station's boards. */
  crs: z.string().optional(),
  /** Limits the fault to the next this many matching requests. */
  requestCount: z.int().positive().optional(),
});

export type Fault = z.infer<typeof faultSchema>;

export class FaultInjector {
  private fault: Fault | undefined;
  private remainingCount = 0;

  setFault(fault: Fault): void {
    this.fault = faultSchema.parse(fault);
    this.remainingCount = fault.requestCount ?? Infinity;
  }

  clearFault(): void {
    this.fault = undefined;
  }

  /** Returns the fault that applies to `request`, and counts it against `requestCount`. */
  consumeFault(request: LoggedRequest): Fault | undefined {
    const { fault } = this;
    if (!fault || this.remainingCount === 0) return undefined;
    if (fault.product && fault.product !== request.product) return undefined;
    if (fault.crs && fault.crs !== request.parameters.crs) return undefined;
    this.remainingCount--;
    return fault;
  }
}
