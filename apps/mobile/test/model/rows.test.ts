import { describeDirectRow } from '@/features/home/model/entryView';
import { buildHomeItems } from '@/features/home/model/homeItems';
import { describeRide, formatStaleNotice, markRideStale } from '@/features/trains';
import {
  buildCard,
  buildLegs,
  buildRide,
  buildSummary,
  stations,
  toDateTime,
  toEpochMs,
} from '../support/builders';

const buildDeparture = (call, overrides) =>
  buildSummary(call.slice(0, 5), `RDG ${call}`, 'PAD 09:30', overrides);
const listIds = (entries) => entries.map(({ id }) => id);
const TWO_SOURCES = 'RDG,TWY>PAD';
const fromTwyford = buildSummary('08:02', 'TWY 08:09', 'PAD 09:30');

function listCardItems(card, isExpanded) {
  const sections = { spotlight: [{ id: 'trip' }], active: [], other: [] };
  return buildHomeItems({
    sections,
    cards: new Map([['trip', card]]),
    expandedById: { trip: isExpanded },
  });
}

test('a train that serves two sources is one row that names both', () => {
  const [entry, ...others] = buildCard(
    [TWO_SOURCES],
    [buildDeparture('08:02'), fromTwyford],
  ).current;
  const { lines } = describeDirectRow(
    entry.rides[0],
    entry.otherRides,
    buildLegs(TWO_SOURCES)[0],
    stations,
  );
  expect(others).toEqual([]);
  expect([lines[0], lines.at(-1)]).toEqual(['From Reading', 'Also from Twyford 08:09, plat 1']);
});

test('a train cancelled at one source is shown from the other', () => {
  const card = buildCard([TWO_SOURCES], [buildDeparture('08:02 Cancelled'), fromTwyford]);
  expect(card.current).toMatchObject([{ rides: [{ fromCrs: 'TWY', status: 'onTime' }] }]);
});

test('only the rows of a failed pair are stale', () => {
  const states = { 'RDG-PAD': () => ({ isLive: false, failure: 'timeout' }) };
  const card = buildCard([TWO_SOURCES], [buildDeparture('08:05'), fromTwyford], { states });
  expect(card.current.map(({ rides }) => rides[0].freshness)).toEqual(['stale', 'live']);
});

test('rows are in the order in which the trains will leave', () => {
  const card = buildCard(['RDG>PAD'], [buildDeparture('08:02 08:20'), buildDeparture('08:10')]);
  expect(listIds(card.current)).toEqual(['08:10', '08:02']);
});

test.each([
  ['08:10', 1],
  ['08:11', 0],
])('at %s a cancelled 08:00 has %i rows', (time, expectedCount) => {
  expect(
    buildCard(['RDG>PAD'], [buildDeparture('08:00 Cancelled')], { time }).current,
  ).toHaveLength(expectedCount);
});

test.each([
  [['08:04'], 'Leaves in 4 min'],
  [['07:55 08:06'], 'Leaves in 6 min'],
  [['08:00'], 'Due now'],
  [['08:04 No report'], 'Due in 4 min'],
  [['09:05'], 'Leaves in 1 h 05'],
  [['08:02 Cancelled', '08:09'], '08:09 in 9 min'],
  [['08:02 Delayed', '08:09'], '08:09 in 9 min'],
])('the countdown for %j is "%s"', (calls, expected) => {
  expect(
    buildCard(
      ['RDG>PAD'],
      calls.map((call) => buildDeparture(call)),
    ).countdown.label,
  ).toBe(expected);
});

test('a stale row loses its green', () => {
  const ride = markRideStale(buildRide('train', 'RDG 08:02', 'PAD 08:27'), toEpochMs('08:02'));
  expect(describeRide(ride).status).toEqual({ label: 'On time', tone: 'neutral' });
});

test('only the three most recent "Was due" rows are kept', () => {
  const services = ['08:01', '08:02', '08:03', '08:04', '08:05', '08:40'].map((call) =>
    buildDeparture(call),
  );
  const card = buildCard(['RDG>PAD'], services, { time: '08:30', isLive: false });
  expect(listIds(card.current)).toEqual(['08:03', '08:04', '08:05', '08:40']);
});

test('an unknown operator and carriage count are dashes', () => {
  const ride = buildRide('train', 'RDG 08:02', 'PAD 08:27', { operator: null, carriages: null });
  expect(describeRide(ride).lines).toEqual(['Arr 08:27 · — · —']);
});

test('cancelled trains do not push the next trains out of the preview', () => {
  const calls = ['08:01 Cancelled', '08:02 Cancelled', '08:03', '08:04', '08:05', '08:06'];
  const items = listCardItems(
    buildCard(
      ['RDG>PAD'],
      calls.map((call) => buildDeparture(call)),
    ),
    false,
  );
  expect(items.findLast(({ type }) => type === 'entry').entry.id).toBe('08:05');
});

const LATER_CAPTION = 'Some later trains may be missing from this list.';
const EARLIER_CAPTION = 'Only the most recent earlier services are shown.';

test.each([
  ['upcoming', [LATER_CAPTION]],
  ['earlier', [EARLIER_CAPTION]],
  [undefined, [LATER_CAPTION, EARLIER_CAPTION]],
])('a board with truncatedPart=%s has the captions %j', (truncatedPart, expected) => {
  const states = {
    'RDG-PAD': (board) => ({ board: { ...board, truncated: true, truncatedPart } }),
  };
  const departures = [buildDeparture('07:50', { status: 'departed' }), buildDeparture('08:10')];
  const card = buildCard(['RDG>PAD'], departures, { states, showsEarlier: true });

  const captions = listCardItems(card, true).filter(({ type }) => type === 'caption');

  expect(captions.map(({ text }) => text)).toEqual(expected);
});

test.each([
  [toDateTime('07:52'), 'Showing data from 07:52'],
  ['2027-01-11T23:58:00+00:00', 'Showing data from 23:58 on Mon 11 Jan'],
])('data fetched at %s reads "%s"', (fetchedAt, expected) => {
  expect(formatStaleNotice(fetchedAt, toEpochMs('08:00'))).toBe(expected);
});
