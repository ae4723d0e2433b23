import { getItem } from '../arrays';
import { getPlatformCount } from '../network/hubs';
import { Random } from '../random';
import { MINUTE_MS, SECOND_MS } from '../schedule/london-time';
import type { Call } from '../schedule/model';
import { getOriginInstant, type Run } from '../schedule/run';
import { createIncident } from './incidents';
import type { CallConditions, Delay, RunConditions } from './live-train';

const PLATFORM_CHANGE_PROBABILITY = 0.05;
const PLATFORM_CHANGE_NOTICE_MINUTES = 12;
const UNREPORTED_PROBABILITY = 0.03;
const MAX_JITTER_SECONDS = 40;

// These termini announce a platform only shortly before departure.
const LATE_PLATFORM_STATIONS = new Set(['EUS', 'KGX', 'PAD', 'WAT', 'VIC', 'LST', 'MYB']);
const PLATFORM_NOTICE_MINUTES = 15;

/** Returns the other face of the same island, for a numbered platform at a large station. */
function getAdjacentPlatform({ crs, platform }: Call): string | undefined {
  const platformCount = getPlatformCount(crs);
  const platformNumber = Number(platform);
  if (platformCount === undefined || Number.isNaN(platformNumber)) return undefined;
  const isLowerFace = platformNumber % 2 === 0 && platformNumber < platformCount;
  return String(isLowerFace || platformNumber === 1 ? platformNumber + 1 : platformNumber - 1);
}

function createRoutineConditions(call: Call, minutesToGo: number, random: Random): CallConditions {
  const hasPlatformChanged =
    random.nextBoolean(PLATFORM_CHANGE_PROBABILITY) &&
    minutesToGo <= PLATFORM_CHANGE_NOTICE_MINUTES;
  return {
    platform: hasPlatformChanged ? getAdjacentPlatform(call) : undefined,
    isPlatformHidden:
      call.kind === 'origin' &&
      LATE_PLATFORM_STATIONS.has(call.crs) &&
      minutesToGo > PLATFORM_NOTICE_MINUTES,
    isUnreported:
      random.nextBoolean(UNREPORTED_PROBABILITY) && getPlatformCount(call.crs) === undefined,
  };
}

function addJitter(jitterMs: number, delayMs: Delay = 0): Delay {
  return delayMs === 'unknown' ? delayMs : delayMs + jitterMs;
}

/** Returns what is known at `now` of how `run` runs. It is a pure function of its arguments. */
export function getSeededConditions(seed: number, run: Run, now: number): RunConditions {
  const { uid, pattern } = run.schedule;
  const random = new Random(`${seed}:${run.day}:${uid}`);
  const elapsedMinutes = (now - getOriginInstant(run)) / MINUTE_MS;
  // Real reports have seconds. The jitter is under a minute, so it makes no train late.
  const jitterMs = random.nextInteger(0, MAX_JITTER_SECONDS) * SECOND_MS;

  const calls = pattern.calls.map((call) =>
    createRoutineConditions(call, call.arrivalOffset - elapsedMinutes, random),
  );
  const incident = createIncident(run.schedule, elapsedMinutes, random);
  for (const [index, conditions] of calls.entries()) {
    const effect = incident ? getItem(incident.calls, index) : {};
    conditions.isCancelled = effect.isCancelled;
    conditions.arrivalDelayMs = addJitter(jitterMs, effect.arrivalDelayMs);
    conditions.departureDelayMs = addJitter(jitterMs, effect.departureDelayMs);
  }
  return { reason: incident?.reason, calls };
}
