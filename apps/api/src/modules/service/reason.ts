import type { ReasonCodes, ReasonTexts } from '../../provider/model';

// `sources` are stops and services, most specific first.

export function findCancelReason(sources: ReasonCodes[], texts: ReasonTexts): string | null {
  const [code] = sources.flatMap(({ cancelReasonCode }) => cancelReasonCode ?? []);
  return code === undefined ? null : (texts.get(code)?.cancel ?? null);
}

export function findDelayReason(sources: ReasonCodes[], texts: ReasonTexts): string | null {
  const [code] = sources.flatMap(({ delayReasonCode }) => delayReasonCode ?? []);
  return code === undefined ? null : (texts.get(code)?.delay ?? null);
}
