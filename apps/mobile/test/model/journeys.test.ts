import { parseLegsParam } from '@/features/journeys/model/editorLink';
import { journeyFormSchema, reverseLegs } from '@/features/journeys/model/journeyForm';
import { groupJourneys, isWindowActive } from '@/features/journeys/model/journeyOrder';
import { buildLegs } from '../support/builders';

const fridayNight = { start: '23:00', end: '01:00', days: [5] };
const fridayMorning = { start: '07:00', end: '09:00', days: [5] };
const parseForm = (overrides) =>
  journeyFormSchema.safeParse({
    name: '',
    spotlight: false,
    legs: buildLegs('RDG>PAD'),
    windows: [],
    ...overrides,
  });
const listErrorPaths = (overrides) =>
  parseForm(overrides).error?.issues.map(({ path }) => path.join('.')) ?? [];

// 2027-01-08 is a Friday. A datetime without an offset is in the device's zone.
test.each([
  [fridayMorning, '2027-01-08T06:59', false],
  [fridayMorning, '2027-01-08T07:00', true],
  [fridayMorning, '2027-01-08T09:00', true],
  [fridayMorning, '2027-01-08T09:01', false],
  [fridayMorning, '2027-01-09T08:00', false],
  [fridayNight, '2027-01-08T23:30', true],
  [fridayNight, '2027-01-09T00:30', true],
  [fridayNight, '2027-01-08T00:30', false],
  [{ ...fridayNight, days: [6] }, '2027-01-10T01:00', true],
])('window %j at %s is active: %s', (window, dateTime, expected) => {
  expect(isWindowActive(window, new Date(dateTime))).toBe(expected);
});

test('a spotlighted journey that is also active appears once', () => {
  const journey = { spotlight: true, windows: [fridayMorning] };
  expect(groupJourneys([journey], new Date('2027-01-08T08:00'))).toEqual({
    spotlight: [journey],
    active: [],
    other: [],
  });
});

test.each([
  [['TWY>RDG', 'RDG>'], []],
  [['>PAD'], ['legs.0.sourceCrs']],
  [['RDG>RDG'], ['legs.0.destCrs']],
  [['TWY>', 'RDG>OXF'], ['legs.0.destCrs']],
  [['TWY>RDG', 'DID>OXF'], ['legs.1.sourceCrs']],
])('legs %j have errors at %j', (legs, expected) => {
  expect(listErrorPaths({ legs: buildLegs(...legs) })).toEqual(expected);
});

test('a window needs a day', () => {
  expect(listErrorPaths({ windows: [{ ...fridayMorning, days: [] }] })).toEqual(['windows.0.days']);
});

test('a name loses its stray whitespace', () => {
  expect(parseForm({ name: '  To \t work\n' }).data.name).toBe('To work');
});

test('a return journey omits a leg that has no destination', () => {
  expect(reverseLegs(buildLegs('TWY>RDG', 'RDG>OXF', 'OXF>'))).toEqual(
    buildLegs('OXF>RDG', 'RDG>TWY'),
  );
});

test.each([
  ['twy.mai-rdg_RDG-', ['TWY,MAI>RDG', 'RDG>']],
  ['RDG.RDG-PAD', ['RDG>PAD']],
  ['<b>-PAD', ['>']],
  ['AAA.BBB.CCC.DDD-PAD', ['>']],
  [undefined, ['>']],
])('the link parameter %s opens legs %j', (legsParam, expected) => {
  expect(parseLegsParam(legsParam)).toEqual(buildLegs(...expected));
});
