import type { Settings } from '@rightaway/api';
import { HOUR_MS } from '../../apps/api/src/common/instants';
import type { BoardPage, PageQuery } from '../../apps/api/src/provider/model';
import type { RailClient } from '../../apps/api/src/provider/rail-client';

/** Beyond the two hours that the provider's public boards keep. */
const LOOKBACK_HOURS = 3;

export interface CheckResult {
  outcome: 'ok' | 'failed' | 'skipped';
  detail: string;
}

interface CheckContext {
  settings: Settings;
  client: RailClient;
  query: PageQuery;
  /** The reply to `query`, or undefined if that call failed. */
  page: BoardPage | undefined;
}

const NO_TRAINS: CheckResult = { outcome: 'skipped', detail: 'needs a board with trains on it' };

async function checkServiceKey({ client, page }: CheckContext): Promise<CheckResult> {
  const row = page?.rows[0];
  if (!row) return NO_TRAINS;
  await client.fetchService(row.serviceId, 'primary');
  return { outcome: 'ok', detail: 'accepted' };
}

async function checkReferenceKey({ client, settings }: CheckContext): Promise<CheckResult> {
  if (!settings.railReferenceKey) {
    return { outcome: 'skipped', detail: 'RAIL_REFERENCE_KEY is not set' };
  }
  const texts = await client.fetchReasonTexts();
  return { outcome: 'ok', detail: `accepted, with ${texts.size} reasons` };
}

function checkPageSize({ page }: CheckContext): CheckResult {
  if (!page) return NO_TRAINS;
  const rowCount = page.receivedRowCount;
  return page.isTruncated
    ? { outcome: 'ok', detail: `${rowCount} rows` }
    : { outcome: 'skipped', detail: `all ${rowCount} rows fit one page; try a busier --station` };
}

function checkRowFormat({ page }: CheckContext): CheckResult {
  if (!page?.rows.length) return NO_TRAINS;
  const faultCount = page.unreadableRowCount + page.rows.filter((row) => !row.laterStops).length;
  return faultCount === 0
    ? { outcome: 'ok', detail: 'every row and calling point is readable' }
    : { outcome: 'failed', detail: `${faultCount} unreadable or without calling points` };
}

async function checkDepartedTrains({ client, query, page }: CheckContext): Promise<CheckResult> {
  if (!page) return NO_TRAINS;
  const start = query.start - LOOKBACK_HOURS * HOUR_MS;
  const { rows } = await client.fetchBoardPage({ ...query, start }, 'primary');
  return rows.some(({ source }) => source.isPassed)
    ? { outcome: 'ok', detail: `listed from ${LOOKBACK_HOURS} hours ago` }
    : { outcome: 'failed', detail: `none listed from ${LOOKBACK_HOURS} hours ago` };
}

async function checkFilter({ client, query, page }: CheckContext): Promise<CheckResult> {
  const [call] = (page?.rows ?? []).flatMap(({ serviceId, laterStops }) =>
    (laterStops ?? [])
      .filter(({ crs, arrival, isCancelled }) => crs && arrival && !isCancelled)
      .slice(0, -1)
      .map(({ crs }) => ({ serviceId, toCrs: crs })),
  );
  if (!call) return { outcome: 'skipped', detail: 'needs a train with an intermediate stop' };
  const { rows } = await client.fetchBoardPage({ ...query, toCrs: call.toCrs }, 'primary');
  return rows.some(({ serviceId }) => serviceId === call.serviceId)
    ? { outcome: 'ok', detail: 'matches intermediate stops' }
    : { outcome: 'failed', detail: 'leaves out a train that calls at the station on its way' };
}

export const CHECKS = {
  'Service key': checkServiceKey,
  'Reference key': checkReferenceKey,
  'Detailed page size': checkPageSize,
  'Row format': checkRowFormat,
  'Departed trains': checkDepartedTrains,
  'Destination filter': checkFilter,
};
