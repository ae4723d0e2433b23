// Prints the figures in docs/sample-data.md. Run with `npx tsx dev/measure.ts`.
import { getItem } from './arrays';
import { createManualClock } from './clock';
import { PRODUCTS } from './feed/products';
import { corridors } from './network/corridors';
import { generateLocalLines } from './network/local-lines';
import { buildSampleSchedules } from './network/sample-network';
import { startStandIn } from './stand-in';

const BOARD_SAMPLE_COUNT = 300;
const ZIP_SAMPLE_COUNT = 3;
const BOARD_PATHS = [
  'GetDepBoardWithDetails/RDG/20270112T080000?filterCRS=PAD',
  'GetDepartureBoardByCRS/CLJ/20270112T080000?numRows=149',
];

async function measureMedianMs(url: string, sampleCount: number): Promise<string> {
  const durationsMs: number[] = [];
  while (durationsMs.length < sampleCount) {
    const startMs = performance.now();
    const response = await fetch(url, { headers: { 'x-apikey': PRODUCTS.board.key } });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    await response.arrayBuffer();
    durationsMs.push(performance.now() - startMs);
  }
  durationsMs.sort((first, second) => first - second);
  return getItem(durationsMs, Math.floor(sampleCount / 2)).toFixed(1);
}

const clock = createManualClock('2027-01-12T08:00');
const standIn = await startStandIn({ clock, network: 'sample', burstLimit: false });
console.log(`Process start to listening: ${performance.now().toFixed(0)} ms`);

const { RAIL_BOARD_URL, TIMETABLE_SOURCE } = standIn.serverEnv;
for (const path of BOARD_PATHS) {
  const url = `${RAIL_BOARD_URL}/${PRODUCTS.board.apiPath}/${path}`;
  console.log(`${path}: ${await measureMedianMs(url, BOARD_SAMPLE_COUNT)} ms`);
}
console.log(`Timetable zip: ${await measureMedianMs(TIMETABLE_SOURCE, ZIP_SAMPLE_COUNT)} ms`);
console.log(`Peak resident memory: ${(process.resourceUsage().maxRSS / 1024).toFixed(0)} MB`);
await standIn.close();

console.log(`Corridors: ${corridors.length}`);
console.log(`Generated local lines: ${generateLocalLines(corridors).length}`);
console.log(`Services a day: ${buildSampleSchedules().length}`);
