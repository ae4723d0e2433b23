/** The worker thread's entry: imports the feed at `workerData`, then answers queries from it. */
import { parentPort, workerData } from 'node:worker_threads';
import { importTimetable } from './import-timetable';
import { Planner, type PlanQuery } from './planner';
import type { TimetableSummary } from './timetable-thread';

const port = parentPort;
if (!port) throw new Error('timetable-worker must run in a worker thread');

const timetable = await importTimetable(String(workerData));
const planner = new Planner(timetable);
const { date, scheduleCount, passengerStations, unknownTiplocs } = timetable;

port.on('message', (query: PlanQuery) => port.postMessage(planner.planRoutes(query)));
port.postMessage({
  date,
  scheduleCount,
  passengerStations,
  unknownTiplocs,
} satisfies TimetableSummary);
