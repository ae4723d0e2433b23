/** The causes that a train can be given. Their codes are the stand-in's own. */
export const REASONS = [
  'a signalling fault',
  'a points failure',
  'a fault with its doors',
  'a shortage of crew',
  'congestion on the line',
  'a fallen tree',
  'flooding on the line',
  'a temporary speed limit',
] as const;

export type Reason = (typeof REASONS)[number];

const FIRST_REASON_CODE = 100;

export function getReasonCode(reason: Reason): number {
  return FIRST_REASON_CODE + REASONS.indexOf(reason);
}
