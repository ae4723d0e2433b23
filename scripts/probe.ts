import { parseArgs } from 'node:util';
import { parseSettings, systemClock } from '@rightaway/api';
import { crsInputSchema } from '@rightaway/shared';
import { runProbe } from './probe/run-probe';

try {
  const { values } = parseArgs({ options: { station: { type: 'string', default: 'CLJ' } } });
  const { data: station } = crsInputSchema.safeParse(values.station);
  if (!station) throw new Error('--station must be a three-letter station code');
  const findings = await runProbe(parseSettings(process.env), systemClock, station);
  for (const { outcome, subject, detail } of findings) {
    console.log(`${outcome.toUpperCase().padEnd(8)} ${subject}: ${detail}`);
  }
  if (findings.some(({ outcome }) => outcome === 'failed')) process.exitCode = 1;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
