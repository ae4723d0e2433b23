import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapBoard } from '../../src/provider/map-board';
import { assertFields } from '../support/assertions';
import {
  createBoard,
  createLocation,
  createRow,
  SAMPLE_NOW,
  toCallTime,
  toInstant,
} from '../support/provider-samples';

function mapRows(...trainServices) {
  return mapBoard(createBoard({ trainServices }), SAMPLE_NOW);
}

function mapRow(fields) {
  return mapRows(createRow(fields)).rows[0];
}

test('a board with null lists has no rows', () => {
  const lists = { trainServices: null, busServices: null, ferryServices: null, nrccMessages: null };

  assertFields(mapBoard(createBoard(lists), SAMPLE_NOW), { rows: [], notices: [] });
});

for (const json of [
  null,
  [],
  'text',
  { Message: 'error' },
  createBoard({ trainServices: 'none' }),
]) {
  test(`${JSON.stringify(json).slice(-40)} is not a board`, () => {
    assert.throws(() => mapBoard(json, SAMPLE_NOW), { code: 'provider_invalid_reply' });
  });
}

test('a board whose rows are all unreadable is an error', () => {
  assert.throws(() => mapRows({ rid: 7 }), { code: 'provider_invalid_reply' });
});

test('a row with a malformed cancellation flag is unreadable, not running', () => {
  const board = mapRows(createRow({ isCancelled: 'yes' }), createRow());

  assert.deepEqual([board.rows.length, board.unreadableRowCount], [1, 1]);
});

for (const fields of [
  { std: null },
  { std: '0001-01-01T00:00:00' },
  { isPassengerService: false },
  { isOperationalCall: true },
  { filterLocationOperational: true },
  { serviceIsSupressed: true },
  { serviceIsSuppressed: true },
]) {
  test(`a row with ${JSON.stringify(fields)} is left out`, () => {
    const board = mapRows(createRow(fields), createRow({ rid: 'kept' }));

    assert.deepEqual(
      board.rows.map(({ serviceId }) => serviceId),
      ['kept'],
    );
    assert.equal(board.unreadableRowCount, 0);
  });
}

test('a hidden last row still marks where the next page starts', () => {
  const hiddenRow = createRow({ isPassengerService: false, std: toCallTime('08:20') });

  assert.equal(mapRows(createRow(), hiddenRow).lastScheduledAt, toInstant('08:20'));
});

test('a board that hides its platforms keeps its rows', () => {
  const { rows } = mapBoard(createBoard({ platformsAreHidden: true }), SAMPLE_NOW);

  assert.equal(rows[0].source.platform, null);
});

for (const fields of [{ platformIsHidden: true }, { platform: '' }, { platform: 'BUS' }]) {
  test(`a row with ${JSON.stringify(fields)} has no platform`, () => {
    assert.equal(mapRow(fields).source.platform, null);
  });
}

for (const [fields, report, liveTime] of [
  [{ etd: '2027-01-12T08:13:59.9876543' }, 'forecast', '08:13'],
  [{ etd: null }, 'none', null],
  [{ etd: '0001-01-01T00:00:00' }, 'none', null],
  [{ etd: null, atd: toCallTime('08:11') }, 'actual', '08:11'],
  [{ departureType: 'NoLog' }, 'unlogged', null],
  [{ departureType: 'Delayed' }, 'delayed', null],
  [{ departureType: 3 }, 'delayed', null],
]) {
  test(`a departure with ${JSON.stringify(fields)} has the report "${report}"`, () => {
    const liveAt = liveTime && toInstant(liveTime);

    assertFields(mapRow(fields).source.departure, { report, liveAt });
  });
}

test('a late train with no arrival estimate is delayed there', () => {
  const subsequentLocations = [createLocation('PAD', '08:40', { eta: null })];

  const row = mapRow({ etd: toCallTime('08:50'), subsequentLocations });

  assert.equal(row.laterStops[0].arrival.report, 'delayed');
});

test('an unreadable calling point costs the row only its calling points', () => {
  const row = mapRow({ subsequentLocations: [createLocation('PAD', '08:40', { sta: 'soon' })] });

  assertFields(row, { serviceId: '202701127000001', laterStops: null });
});

test('a detailed row whose later stops are all cancelled is cancelled', () => {
  const subsequentLocations = [createLocation('PAD', '08:40', { isCancelled: true })];

  assert.equal(mapRow({ etd: null, subsequentLocations }).source.isCancelled, true);
});

const PLAIN_ROW_TO_READING = {
  destination: [{ locationName: 'Reading', crs: 'RDG' }],
  subsequentLocations: undefined,
};

test("a plain row cut short at the board's station is cancelled", () => {
  assert.equal(mapRow({ ...PLAIN_ROW_TO_READING, etd: null }).source.isCancelled, true);
});

test("a circular row that ends at the board's station is not cancelled", () => {
  assert.equal(mapRow(PLAIN_ROW_TO_READING).source.isCancelled, false);
});

test('a length of 0 falls back to the coach count, then to unknown', () => {
  assert.equal(mapRow({ length: 0, formation: { coaches: [{}, {}, {}] } }).source.carriages, 3);
  assert.equal(mapRow({ length: 0 }).source.carriages, null);
});

test('the current destination replaces the scheduled one', () => {
  const currentDestinations = [{ locationName: 'Slough', crs: 'SLO', via: 'via Twyford' }];

  assertFields(mapRow({ currentDestinations }), { destinationName: 'Slough', via: 'via Twyford' });
});

for (const mode of ['bus', 'ferry']) {
  test(`a ${mode} has no live time or platform`, () => {
    const lists = { trainServices: undefined, [`${mode}Services`]: [createRow()] };

    const [row] = mapBoard(createBoard(lists), SAMPLE_NOW).rows;

    assert.deepEqual(
      [row.mode, row.source.departure.report, row.source.platform],
      [mode, 'none', null],
    );
  });
}

test('deeply nested markup in a notice does not fail the board', () => {
  const nrccMessages = [{ xhtmlMessage: `Closed${'<b>'.repeat(50_000)}` }];

  assert.match(mapBoard(createBoard({ nrccMessages }), SAMPLE_NOW).notices[0], /^Closed/);
});
