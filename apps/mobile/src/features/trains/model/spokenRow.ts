import { UNKNOWN_VALUE } from '@/services/format';
import type { PlatformView, TrainRowView } from './rideView';

function formatSpokenPlatform({ mode, number }: PlatformView): string {
  return mode === 'train' ? `platform ${number ?? 'not known'}` : mode;
}

/** Returns the row as one sentence for a screen reader, with its abbreviations expanded. */
export function formatSpokenRow({
  time,
  title,
  status,
  platform,
  lines,
  badges,
}: Omit<TrainRowView, 'isCancelled' | 'isPast'>): string {
  return [
    `${time} ${title}`,
    status.label,
    formatSpokenPlatform(platform),
    ...lines,
    ...badges.map(({ label }) => label),
  ]
    .join(', ')
    .replaceAll(` · ${UNKNOWN_VALUE}`, '')
    .replaceAll(' · ', ', ')
    .replaceAll('→', 'to')
    .replace(/\bExp\b/g, 'expected')
    .replace(/\bArr\b/g, 'arrives');
}
