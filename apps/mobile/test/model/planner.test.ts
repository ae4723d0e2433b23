import {
  createPlanRequest,
  DATE_TOO_FAR,
  TIME_IN_PAST,
  validatePlannerForm,
} from '@/features/planner/model/plannerForm';
import { convertToLegs, listRouteLabels } from '@/features/planner/model/routeView';
import { toDateTime, toEpochMs } from '../support/builders';

const form = { fromCrs: 'RDG', toCrs: 'CBG', dateTime: null, arriveBy: false };

test.each([
  ['2027-01-12', '07:59', TIME_IN_PAST],
  ['2027-01-12', '08:00', undefined],
  ['2027-04-12', '23:59', undefined],
  ['2027-04-13', '00:00', DATE_TOO_FAR],
])('at 08:00 on 12 January, %s %s has the error: %s', (date, time, expected) => {
  expect(
    validatePlannerForm({ ...form, dateTime: { date, time } }, toEpochMs('08:00')).dateTime,
  ).toBe(expected);
});

test('a time left at "now" is the time of the search', () => {
  expect(createPlanRequest(form, toEpochMs('09:41')).dateTime).toBe('2027-01-12T09:41:00.000Z');
});

test('the best route and the earliest arrival can be different routes', () => {
  const routes = ['11:00', '10:50', '11:30'].map((time) => ({ arriveAt: toDateTime(time) }));
  expect(routes.map((route) => listRouteLabels(route, routes))).toEqual([
    ['Best route'],
    ['Earliest arrival'],
    [],
  ]);
});

test.each([
  ['train train train', 3],
  ['link train link', 1],
  ['train link train', undefined],
  ['train train train train', undefined],
  ['link', undefined],
])('the route "%s" saves as %s legs', (modes, expected) => {
  const segments = modes.split(' ').map((mode) => ({ isLink: mode === 'link' }));
  expect(convertToLegs({ segments })?.length).toBe(expected);
});
