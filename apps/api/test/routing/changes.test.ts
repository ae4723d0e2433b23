import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createOneDayPlanner,
  createRoutePlanner,
  formatSegments,
  formatTimes,
} from '../timetable/feed-planner';

function createReadingPlanner(feed) {
  return createOneDayPlanner({
    schedules: [
      { operator: 'XC', calls: ['OXF 0730', 'RDG 0800'] },
      { calls: ['RDG 0806', 'PAD 0836'] },
      { calls: ['RDG 0807', 'PAD 0837'] },
      { calls: ['RDG 0812', 'PAD 0842'] },
    ],
    stations: [{ crs: 'RDG', minutes: 7 }],
    ...feed,
  });
}

for (const [title, operatorChanges, times] of [
  ["a change takes the station's minutes", [], '07:30-08:37'],
  ["an operator pair's shorter change time applies", ['RDG,XC,GW,3,'], '07:30-08:36'],
  ["an operator pair's longer change time applies", ['RDG,XC,GW,10,'], '07:30-08:42'],
  [
    "an operator pair's change time does not apply in the other order",
    ['RDG,GW,XC,3,'],
    '07:30-08:37',
  ],
]) {
  test(title, async () => {
    const planRoutes = await createReadingPlanner({ operatorChanges });
    assert.deepEqual(planRoutes('OXF', 'PAD').map(formatTimes), [times]);
  });
}

for (const [size, category, penalty] of [
  ['minor', 1, 15],
  ['major', 2, 10],
]) {
  test(`a change at a ${size} station adds ${penalty} to the score`, async () => {
    const planRoutes = await createReadingPlanner({ stations: [{ crs: 'RDG', category }] });
    assert.equal(planRoutes('OXF', 'PAD')[0].score, 66 + penalty);
  });
}

test('two trains that meet at several stations are changed at the major one', async () => {
  const planRoutes = await createOneDayPlanner({
    schedules: [
      { calls: ['OXF 0730', 'DID 0745', 'RDG 0800', 'TWY 0810'] },
      { calls: ['DID 0755', 'RDG 0810', 'TWY 0820', 'PAD 0850'] },
    ],
    stations: [{ crs: 'RDG', category: 2 }],
  });
  assert.deepEqual(planRoutes('OXF', 'PAD').map(formatSegments), [
    ['train OXF-RDG 07:30-08:00', 'train RDG-PAD 08:10-08:50'],
  ]);
});

test('a change is onto the later train when that one overtakes', async () => {
  const planRoutes = await createOneDayPlanner({
    schedules: [
      { calls: ['OXF 0720', 'RDG 0750'] },
      { calls: ['RDG 0800', 'SLO 0815', 'PAD 0910'] },
      { calls: ['RDG 0810', 'SLO 0818', 'PAD 0845'] },
    ],
  });
  assert.deepEqual(planRoutes('OXF', 'PAD').map(formatTimes), ['07:20-08:45']);
});

for (const [mode, changes, score] of [
  ['WALK', 1, 130],
  ['TUBE', 2, 145],
]) {
  test(`a ${mode} link between two trains makes the change count ${changes}`, async () => {
    const planRoutes = await createOneDayPlanner({
      schedules: [{ calls: ['RDG 0800', 'PAD 0830'] }, { calls: ['KGX 0910', 'CBG 1000'] }],
      stations: [{ crs: 'PAD', category: 3 }],
      links: [`M=${mode},O=PAD,D=KGX,T=15,S=0001,E=2359,P=4`],
    });
    const [route] = planRoutes('RDG', 'CBG');
    assert.deepEqual([route.changes, route.score], [changes, score]);
  });
}

test('a route can wait overnight', async () => {
  const planRoutes = await createRoutePlanner({
    schedules: [{ calls: ['EUS 1800', 'EDB 2300'] }, { calls: ['EDB 0600', 'ABD 0830'] }],
  });
  assert.equal(planRoutes('EUS', 'ABD')[0].arriveAt, '2027-01-13T08:30:00+00:00');
});

test('a route can use twelve trains', async () => {
  const stations = [...'ABCDEFGHIJKLM'].map((letter) => ({ crs: `QQ${letter}` }));
  const schedules = stations.slice(1).map(({ crs }, index) => ({
    calls: [`${stations[index].crs} ${10 + index}00`, `${crs} ${10 + index}30`],
  }));
  const planRoutes = await createOneDayPlanner({ schedules, stations });
  assert.equal(planRoutes('QQA', 'QQM')[0].changes, 11);
});
