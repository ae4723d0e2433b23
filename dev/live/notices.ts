import { Random } from '../random';
import { HOUR_MS } from '../schedule/london-time';

const NOTICE_PERIOD_MS = 2 * HOUR_MS;
const NOTICE_PROBABILITY = 0.1;

// The markup is as inconsistent as the real feed's.
const STATION_NOTICES = [
  '<p>A lift at this station is out of order. Please ask staff for a step-free route.</p>',
  'The ticket office is closed.&nbsp;<A href="https://example.com/">Buy tickets online</A>.',
  '<P>The car park &amp; taxi rank are shut for resurfacing. Allow extra time.</P>',
  'Trains may be busy because of a local event. <a href="https://example.com/">Travel advice</a>',
];

export function getSeededNotices(seed: number, crs: string, now: number): string[] {
  const random = new Random(`${seed}:${Math.floor(now / NOTICE_PERIOD_MS)}:${crs}`);
  return random.nextBoolean(NOTICE_PROBABILITY) ? [random.pickItem(STATION_NOTICES)] : [];
}
