import type { ReasonTexts } from './model';
import { parseReply, reasonListSchema } from './reply-schemas';

export function mapReasonTexts(json: unknown): ReasonTexts {
  const reasons = parseReply(reasonListSchema, json, 'reason list');
  return new Map(
    reasons.map(({ code, lateReason, cancReason }) => [
      code,
      { delay: lateReason ?? null, cancel: cancReason ?? null },
    ]),
  );
}
