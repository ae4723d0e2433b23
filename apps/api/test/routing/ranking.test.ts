import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOneDayPlanner, formatTimes } from '../timetable/feed-planner';

/** Plans Reading to Paddington over direct trains, each given and returned as "08:00-08:30". */
async function planOverTrains(trains, ...query) {
  const schedules = trains.map((times) => {
    const [departure, arrival] = times.replaceAll(':', '').split('-');
    return { calls: [`RDG ${departure}`, `PAD ${arrival}`] };
  });
  const planRoutes = await createOneDayPlanner({ schedules });
  return planRoutes('RDG', 'PAD', ...query).map(formatTimes);
}

test('a train that is overtaken is not offered', async () => {
  assert.deepEqual(await planOverTrains(['08:00-09:10', '08:10-08:45']), ['08:10-08:45']);
});

test('routes are in score order, and ties go to the earliest arrival', async () => {
  const routes = await planOverTrains(['08:00-08:30', '08:10-08:40', '08:20-08:45']);
  assert.deepEqual(routes, ['08:20-08:45', '08:00-08:30', '08:10-08:40']);
});

const fiveTrains = ['08:20-08:45', '08:25-08:50', '08:30-08:55', '08:35-09:00', '08:40-09:05'];

test('the earliest arrival is kept even when five others score lower', async () => {
  const routes = await planOverTrains(['08:00-08:40', ...fiveTrains]);
  assert.deepEqual(routes, [...fiveTrains.slice(0, 4), '08:00-08:40']);
});

test('a quicker train exactly an hour after the first is offered', async () => {
  assert.equal((await planOverTrains([...fiveTrains, '09:20-09:30']))[0], '09:20-09:30');
});

test('a quicker train over an hour after the first is not offered when five leave sooner', async () => {
  assert.deepEqual(await planOverTrains([...fiveTrains, '09:21-09:31']), fiveTrains);
});

test('the window widens until there are five routes', async () => {
  const trains = ['08:00-08:30', '11:00-11:30', '14:00-14:30', '17:00-17:30', '20:00-20:30'];
  assert.deepEqual(await planOverTrains([...trains, '23:00-23:10']), trains);
});

test('a train more than 24 hours away is not offered', async () => {
  const routes = await planOverTrains(['08:00-08:30', '08:01-08:31'], '2027-01-11T08:00');
  assert.deepEqual(routes, ['08:00-08:30']);
});

test('arriving by a time keeps the latest departure, and the nearest of equal scores', async () => {
  const trains = [...fiveTrains, '08:45-09:25', '08:50-09:26'];
  const routes = await planOverTrains(trains, '2027-01-12T09:25', { arriveBy: true });
  assert.deepEqual(routes, [...fiveTrains.slice(1), '08:45-09:25']);
});

test('arriving by a time offers nothing that has already left', async () => {
  const options = { arriveBy: true, now: '2027-01-12T08:35' };
  assert.deepEqual(
    await planOverTrains(fiveTrains, '2027-01-12T09:30', options),
    fiveTrains.slice(3),
  );
});
