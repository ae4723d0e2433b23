import type { LiveTrain } from '../live/live-train';
import { formatWithOffset } from '../schedule/london-time';
import { CALL_KINDS, getTiploc } from '../schedule/model';
import { formatIdentity, formatLocation } from './fields';

/** Formats the reply to GetServiceDetailsByRID. */
export function formatDetail(train: LiveTrain, now: number) {
  return {
    generatedAt: formatWithOffset(now),
    ...formatIdentity(train),
    serviceType: train.run.schedule.pattern.mode,
    formation: train.calls.map((call) => ({ tiploc: getTiploc(call), serviceLoading: {} })),
    locations: train.calls.map((call) => ({
      activities: CALL_KINDS[call.kind].activity,
      length: call.carriages ?? 0,
      detachFront: false,
      affectedByDiversion: false,
      rerouteDelay: 0,
      ...formatLocation(train.run, call),
    })),
    Xmlns: { Count: 20 },
  };
}
