import { plannedRouteSchema } from '@rightaway/shared';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FeedError } from '../../src/timetable/feed-error';
import { importTimetable } from '../../src/timetable/import-timetable';
import { Planner } from '../../src/timetable/planner';
import { formatFeed, writeTemporaryFile, zipFiles } from './feed-builder';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 300, timeout: 10_000, unbiased: true };

const files = formatFeed({
  schedules: [
    {
      uid: 'MAIN',
      calls: ['SWI 0740', 'DID 0800 0805', 'RDG 0820', ['SLO', { pass: '0830' }], 'PAD 0850'],
    },
    { uid: 'MAIN', stp: 'C', from: '270113', to: '270113' },
    { uid: 'PART', calls: ['OXF 0735', 'DID 0755'] },
    { operator: 'GN', calls: ['KGX 2340', 'NEWSTOP 2359 0001', 'CBG 0030'] },
  ],
  extraSchedules: [{ status: 'B', calls: ['OXF---- 0700', 'CBG---- 1030'] }],
  associations: [{ main: 'MAIN', other: 'PART', category: 'JJS', at: 'DID' }],
  tiplocs: [{ tiploc: 'NEWSTOP', name: 'NEW STOP', crs: 'QQA' }],
  links: ['M=TUBE,O=PAD,D=KGX,T=15,S=0530,E=2359,P=4,F=01/01/2027,U=31/12/2027,R=1111111'],
  operatorChanges: ['DID,GW,GW,3,'],
});

const editArbitrary = fc.record({
  position: fc.nat(),
  // Null overwrites in place, which keeps the columns aligned.
  deletedLength: fc.constantFrom(null, null, null, null, 0, 1, 82, Infinity),
  text: fc.string({
    unit: fc.constantFrom(...'0123456789 ABCDHILNOPTUZ=,/-\r\n\0\xff'),
    maxLength: 3,
  }),
});

function applyEdit(original, { position, deletedLength, text }) {
  const start = position % (original.length + 1);
  return original.slice(0, start) + text + original.slice(start + (deletedLength ?? text.length));
}

function assertPlansValidRoutes(timetable) {
  const planner = new Planner(timetable);
  const query = { fromCrs: 'OXF', toCrs: 'CBG', instant: Date.parse('2027-01-12T06:00Z'), now: 0 };
  for (const route of [false, true].flatMap((arriveBy) =>
    planner.planRoutes({ ...query, arriveBy }),
  )) {
    const times = plannedRouteSchema
      .parse(route)
      .segments.flatMap(({ departAt, calls, arriveAt }) => [
        departAt,
        ...calls.map(({ at }) => at),
        arriveAt,
      ]);
    assert.deepEqual(times, times.toSorted());
  }
}

/** Asserts that each zip gives valid routes or a `FeedError`, and that both outcomes occur. */
async function fuzzImport(mutationArbitrary, createZip) {
  const outcomes = new Set();
  const property = fc.asyncProperty(mutationArbitrary, async (mutation) => {
    const source = await writeTemporaryFile(await createZip(mutation));
    try {
      assertPlansValidRoutes(await importTimetable(source));
      outcomes.add('imported');
    } catch (error) {
      if (!(error instanceof FeedError)) throw error;
      outcomes.add('refused');
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
  assert.deepEqual(outcomes, new Set(['imported', 'refused']));
}

test('a feed with mutated text gives valid routes or a named error', async () => {
  const typeArbitrary = fc.constantFrom('MCA', 'MCA', 'MCA', ...Object.keys(files));
  const editsArbitrary = fc.array(fc.tuple(typeArbitrary, editArbitrary), {
    minLength: 1,
    maxLength: 3,
  });
  await fuzzImport(editsArbitrary, (edits) => {
    const mutatedFiles = { ...files };
    for (const [type, edit] of edits) mutatedFiles[type] = applyEdit(mutatedFiles[type], edit);
    return zipFiles(mutatedFiles, { compress: false });
  });
});

test('a zip with mutated bytes gives valid routes or a named error', async () => {
  const zipText = (await zipFiles(files)).toString('latin1');
  await fuzzImport(editArbitrary, (edit) => Buffer.from(applyEdit(zipText, edit), 'latin1'));
});
