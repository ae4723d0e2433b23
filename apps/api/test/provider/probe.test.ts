import { createManualClock, startStandIn } from '@rightaway/dev';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runProbe } from '../../../../scripts/probe/run-probe';
import { parseSettings } from '../../src/common/settings';
import { createTrain } from '../support/trains';

async function probeStandIn(t, { network = 'sample', trains = [], environment }) {
  const clock = createManualClock('2027-01-12T12:00');
  const standIn = await startStandIn({ clock, network });
  t.after(() => standIn.close());
  standIn.setTrains(trains);
  const settings = parseSettings({ ...standIn.serverEnv, ...environment });
  const findings = await runProbe(settings, clock, 'CLJ');
  return { findings, callCount: standIn.getRequestCount() };
}

function listFailures(findings) {
  return findings.filter(({ outcome }) => outcome === 'failed').map(({ subject }) => subject);
}

test('the probe confirms a working feed and its page size in five calls', async (t) => {
  const { findings, callCount } = await probeStandIn(t, {});

  assert.deepEqual(
    findings.filter(({ outcome }) => outcome !== 'ok'),
    [],
  );
  assert.equal(findings.find(({ subject }) => subject === 'Detailed page size').detail, '9 rows');
  assert.equal(callCount, 5);
});

for (const [name, subject] of Object.entries({
  RAIL_BOARD_KEY: 'Board key',
  RAIL_SERVICE_KEY: 'Service key',
  RAIL_REFERENCE_KEY: 'Reference key',
})) {
  test(`the probe reports a wrong ${name}`, async (t) => {
    const { findings } = await probeStandIn(t, { environment: { [name]: 'wrong' } });

    assert.deepEqual(listFailures(findings), [subject]);
  });
}

test('the probe reports a feed that lists no departed trains', async (t) => {
  const trains = [createTrain('a', 'CLJ 12:10, VXH 12:15, WAT 12:20')];

  const { findings } = await probeStandIn(t, { network: 'empty', trains });

  assert.deepEqual(listFailures(findings), ['Departed trains']);
});
