import { describeChange } from '@/features/home/model/entryView';
import { createStationMap } from '@/features/stations/model/stationStore';
import { buildCard, buildRide, buildSummary, stations } from '../support/builders';

const TWO_LEGS = ['TWY>RDG', 'RDG>OXF'];
const first = buildSummary('first', 'TWY 08:05', 'RDG 08:20');
const buildOnward = (time, estimate = '') =>
  buildSummary(time, `RDG ${time} ${estimate}`.trim(), `OXF 09${time.slice(2)}`);
const listIds = (entries) => entries.map(({ id }) => id);
const describeFirstChange = (card, stationMap = stations) =>
  describeChange(card.current[0].changes[0], stationMap);

test.each([
  ['08:15', '−5 min', 'red'],
  ['08:19', '−1 min', 'red'],
  ['08:20', '0 min to change', 'amber'],
  ['08:24', '4 min to change', 'amber'],
  ['08:25', '5 min to change', 'green'],
])('arriving at 08:20 for the %s reads "%s" in %s', (time, label, tone) => {
  const card = buildCard(TWO_LEGS, [first, buildOnward(time)]);
  expect(describeFirstChange(card).margin).toMatchObject({ label, tone });
});

test('a margin below minus five forms no option', () => {
  expect(buildCard(TWO_LEGS, [first, buildOnward('08:14')]).current).toEqual([]);
});

test('only the first green option of a train is kept, with every amber and red one', () => {
  const card = buildCard(TWO_LEGS, [
    first,
    ...['08:18', '08:22', '08:30', '08:40'].map((time) => buildOnward(time)),
  ]);
  expect(listIds(card.current)).toEqual(['first 08:18', 'first 08:22', 'first 08:30']);
});

test('the fallback skips a train that would also be missed', () => {
  const card = buildCard(TWO_LEGS, [
    first,
    ...['08:16', '08:18', '08:30'].map((time) => buildOnward(time)),
  ]);
  expect(describeFirstChange(card).details).toEqual([
    'Likely to be missed',
    'Plat 2 → 1',
    'If missed: 08:30',
  ]);
});

test('a green margin below the station’s change time adds its advice', () => {
  const withAdvice = createStationMap([{ ...stations.get('RDG'), interchangeMinutes: 10 }]);
  const card = buildCard(TWO_LEGS, [first, buildOnward('08:26')]);
  expect(describeFirstChange(card, withAdvice).details).toContain('Station advises 10 min');
});

test('one train on both legs is "Stay on this train"', () => {
  const card = buildCard(TWO_LEGS, [first, buildSummary('first', 'RDG 08:21', 'OXF 08:50')]);
  expect(describeFirstChange(card).margin).toMatchObject({
    label: 'Stay on this train',
    tone: 'green',
  });
});

test('two trains that share two stations connect at the safer one', () => {
  const card = buildCard(
    ['TWY>RDG,DID', 'RDG,DID>OXF'],
    [
      first,
      buildSummary('first', 'TWY 08:05', 'DID 08:32'),
      buildSummary('slow', 'RDG 08:19', 'OXF 09:10'),
      buildSummary('slow', 'DID 08:45', 'OXF 09:10'),
    ],
  );
  expect(card.current).toMatchObject([{ changes: [{ minutes: 13, onward: { fromCrs: 'DID' } }] }]);
});

test('a train whose arrival was not loaded does not displace one that is known to be sooner', () => {
  const unloaded = buildSummary('unloaded', 'RDG 08:45', null, { toCrs: 'OXF' });
  const card = buildCard(TWO_LEGS, [first, buildOnward('08:30'), unloaded]);
  expect(listIds(card.current)).toEqual(['first 08:30', 'first unloaded']);
});

test('a late train whose arrival is not reported has an unknown margin', () => {
  const card = buildCard(TWO_LEGS, [
    buildSummary('first', 'TWY 08:05 08:15', 'RDG 08:20 No report'),
    buildOnward('08:30'),
  ]);
  expect(describeFirstChange(card).margin).toMatchObject({
    label: 'Time to change unknown',
    tone: 'neutral',
  });
});

test('the countdown skips a red option', () => {
  const fast = buildSummary('fast', 'TWY 08:07', 'RDG 08:12');
  expect(buildCard(TWO_LEGS, [first, fast, buildOnward('08:18')]).countdown.label).toBe(
    '08:07 in 7 min',
  );
});

test('a cancelled train forms no option, and is named', () => {
  const card = buildCard(TWO_LEGS, [
    first,
    buildOnward('08:30', 'Cancelled'),
    buildOnward('08:50'),
  ]);
  expect(listIds(card.current)).toEqual(['first 08:50']);
  expect(card.notes).toMatchObject([{ title: 'Cancelled: 08:30 from Reading' }]);
});

test('a missed last connection on the third leg names the first train', () => {
  const card = buildCard(
    [...TWO_LEGS, 'OXF>BAN'],
    [first, buildOnward('08:30'), buildSummary('last', 'OXF 09:15', 'BAN 09:35')],
  );
  expect(card.notes).toMatchObject([
    {
      title: '08:05 from Twyford',
      message: 'The 09:15 will be missed. No later connection in the next two hours.',
    },
  ]);
});

test('a truncated board does not claim that no later connection exists', () => {
  const states = { 'RDG-OXF': (board) => ({ board: { ...board, truncated: true } }) };
  expect(buildCard(TWO_LEGS, [first, buildOnward('08:10')], { states }).notes).toEqual([]);
});

test('the tracked option stays when a better green one appears', () => {
  const rides = [
    buildRide('first', 'TWY 08:05', 'RDG 08:20'),
    buildRide('08:40', 'RDG 08:40', 'OXF 09:40'),
  ];
  const card = buildCard(TWO_LEGS, [first, buildOnward('08:30'), buildOnward('08:40')], {
    tracked: { rides, serviceId: '08:40', fetchTimes: [] },
  });
  expect(listIds(card.current)).toEqual(['first 08:30', 'first 08:40']);
});

test('earlier options are newest first, with their own limit of ten', () => {
  const departed = Array.from({ length: 12 }, (_, index) =>
    buildSummary(`left${index}`, `TWY 07:${40 + index}`, 'RDG 08:10', { status: 'departed' }),
  );
  const card = buildCard(TWO_LEGS, [...departed, first, buildOnward('08:30')], {
    showsEarlier: true,
  });
  expect(listIds(card.current)).toEqual(['first 08:30']);
  expect(listIds(card.earlier)).toEqual(
    [11, 10, 9, 8, 7, 6, 5, 4, 3, 2].map((index) => `left${index} 08:30`),
  );
});
