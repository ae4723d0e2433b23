import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

/** A message on a journey's card. */
export interface Note {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { kind: 'retry' } | { kind: 'plan'; fromCrs: string; toCrs: string };
}
