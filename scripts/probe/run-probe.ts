import type { Clock, Settings } from '@rightaway/api';
import { MS_PER_MINUTE } from '@rightaway/shared';
import { roundDown } from '../../apps/api/src/common/instants';
import { createLogger } from '../../apps/api/src/common/logger';
import type { PageQuery } from '../../apps/api/src/provider/model';
import { ProviderError } from '../../apps/api/src/provider/provider-error';
import { MAX_DETAILED_WINDOW_MINUTES, RailClient } from '../../apps/api/src/provider/rail-client';
import { CHECKS, type CheckResult } from './checks';

interface Finding extends CheckResult {
  subject: string;
}

function toFailure(error: unknown): CheckResult {
  if (!(error instanceof ProviderError)) throw error;
  return { outcome: 'failed', detail: error.message };
}

/** Checks the keys and the server's assumptions about the feed, in five calls. */
export async function runProbe(settings: Settings, clock: Clock, crs: string): Promise<Finding[]> {
  const client = new RailClient(settings, clock, createLogger({ ...settings, logLevel: 'silent' }));
  const query: PageQuery = {
    fromCrs: crs,
    toCrs: null,
    mode: 'train',
    isDetailed: true,
    start: roundDown(clock.now(), MS_PER_MINUTE),
    windowMinutes: MAX_DETAILED_WINDOW_MINUTES,
  };
  let boardResult: CheckResult = { outcome: 'ok', detail: 'accepted' };
  const page = await client.fetchBoardPage(query, 'primary').catch((error: unknown) => {
    boardResult = toFailure(error);
    return undefined;
  });

  const findings: Finding[] = [{ subject: 'Board key', ...boardResult }];
  for (const [subject, runCheck] of Object.entries(CHECKS)) {
    try {
      findings.push({ subject, ...(await runCheck({ settings, client, query, page })) });
    } catch (error) {
      findings.push({ subject, ...toFailure(error) });
    }
  }
  return findings;
}
