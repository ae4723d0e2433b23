import type { Clock } from './clock';
import { FaultInjector, type Fault } from './feed/faults';
import { Gateway } from './feed/gateway';
import { createServerEnv, type Product } from './feed/products';
import { RequestLog, type LoggedRequest } from './feed/request-log';
import { createFeedServer } from './feed/server';
import { createDisruptedNetwork, createPunctualNetwork } from './live/live-network';
import type { ScriptedTrain, TrainChanges } from './live/script';
import { ScriptedSource } from './live/scripted-source';
import { buildSampleSchedules } from './network/sample-network';
import { getStation } from './network/stations';
import { createTimetableZip } from './timetable/zip';

export interface StandInOptions {
  clock: Clock;
  /** 'empty' has the stations and links, but only scripted trains. */
  network: 'sample' | 'empty';
  /** Selects which network trains are disrupted. Default: 1. */
  seed?: number;
  /** False runs every network train to schedule, with no notices. Default: true for 'sample'. */
  disruption?: boolean;
  /** False turns off the 429 for bursts. Default: true. */
  burstLimit?: boolean;
  /** Default: an ephemeral port. */
  port?: number;
}

export interface StandIn {
  url: string;
  /** The environment variables that point the API server at this stand-in. */
  serverEnv: ReturnType<typeof createServerEnv>;
  /** Replaces the scripted trains, which run beside the network's. */
  setTrains: (trains: readonly ScriptedTrain[]) => void;
  /** Changes a scripted train from now on. Its actual times so far stay as they were. */
  updateTrain: (id: string, changes: TrainChanges) => void;
  /** Returns a scripted train's rid, which is the API's serviceId. */
  getServiceId: (id: string) => string;
  setNotices: (crs: string, htmlMessages: readonly string[]) => void;
  /** Replaces the current fault. */
  setFault: (fault: Fault) => void;
  clearFault: () => void;
  getRequests: (product?: Product) => LoggedRequest[];
  getRequestCount: (product?: Product) => number;
  resetRequests: () => void;
  close: () => Promise<void>;
}

/** Starts a stand-in for National Rail's staff feed and timetable download, on loopback. */
export async function startStandIn(options: StandInOptions): Promise<StandIn> {
  const isSample = options.network === 'sample';
  const { clock, seed = 1, disruption = isSample, burstLimit = true, port = 0 } = options;
  const schedules = isSample ? buildSampleSchedules() : [];
  const network = disruption
    ? createDisruptedNetwork(schedules, seed)
    : createPunctualNetwork(schedules);
  const scriptedSource = new ScriptedSource(clock);
  const noticesByCrs = new Map<string, readonly string[]>();
  const faults = new FaultInjector();
  const requestLog = new RequestLog();

  const server = createFeedServer({
    clock,
    sources: [scriptedSource, ...network.sources],
    gateway: new Gateway(burstLimit),
    faults,
    requestLog,
    getNotices: (crs) => noticesByCrs.get(crs) ?? network.getNotices(crs, clock.now()),
    createTimetableZip: () =>
      createTimetableZip({
        schedules: [...schedules, ...scriptedSource.index.schedules],
        now: clock.now(),
      }),
  });
  const url = await server.listen({ host: '127.0.0.1', port });

  return {
    url,
    serverEnv: createServerEnv(url),
    setTrains: (trains) => scriptedSource.setTrains(trains),
    updateTrain: (id, changes) => scriptedSource.updateTrain(id, changes),
    getServiceId: (id) => scriptedSource.getServiceId(id),
    setNotices: (crs, htmlMessages) => noticesByCrs.set(getStation(crs).crs, htmlMessages),
    setFault: (fault) => faults.setFault(fault),
    clearFault: () => faults.clearFault(),
    getRequests: (product) => requestLog.getRequests(product),
    getRequestCount: (product) => requestLog.getCount(product),
    resetRequests: () => requestLog.clear(),
    close: () => server.close(),
  };
}
