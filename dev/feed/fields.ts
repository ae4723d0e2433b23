// Field groups that boards and details share. JSON drops an undefined value, which gives the
// feed's missing keys.
import { getItem } from '../arrays';
import type { LiveCall, LiveEvent, LiveTrain } from '../live/live-train';
import { getReasonCode } from '../live/reasons';
import { getOperatorName } from '../network/operators';
import { getStation } from '../network/stations';
import { formatIsoDate, formatWallClock, SECOND_MS } from '../schedule/london-time';
import { CALL_KINDS, getHeadcode, getTiploc, type Association, type Call } from '../schedule/model';
import { formatRid, getAssociatedRun, type Run } from '../schedule/run';

interface EventFormat {
  type?: string;
  source?: string;
  liveTime?: 'estimated' | 'actual';
}

const EVENT_FORMATS: Record<LiveEvent['state'], EventFormat> = {
  forecast: { type: 'Forecast', source: 'Darwin', liveTime: 'estimated' },
  actual: { type: 'Actual', source: 'TD', liveTime: 'actual' },
  unreported: { type: 'NoLog' },
  delayed: { type: 'Delayed' },
  // The real feed gives a cancelled stop an estimate equal to its schedule.
  cancelled: { liveTime: 'estimated' },
  curtailed: { type: 'Forecast' },
  untracked: {},
};

export function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

function formatEvent({ state, scheduledAt, expectedAt }: LiveEvent) {
  const { type, source, liveTime } = EVENT_FORMATS[state];
  return {
    type,
    source,
    scheduled: formatWallClock(scheduledAt),
    estimated: liveTime === 'estimated' ? formatWallClock(expectedAt) : undefined,
    actual: liveTime === 'actual' ? formatWallClock(expectedAt) : undefined,
  };
}

export function formatCallFields(call: LiveCall) {
  const { canAlight, canBoard, isPass } = CALL_KINDS[call.kind];
  const isOperational = call.kind === 'operational';
  const arrival = canAlight || isOperational ? formatEvent(call.arrival) : undefined;
  const departure = canBoard || isOperational || isPass ? formatEvent(call.departure) : undefined;
  return {
    isCancelled: call.isCancelled,
    platform: call.platform,
    platformIsHidden: call.isPlatformHidden || isPass,
    // The real feed spells this with one p, unlike its schema.
    serviceIsSupressed: call.isSuppressed,
    sta: arrival?.scheduled,
    staSpecified: arrival !== undefined,
    ata: arrival?.actual,
    ataSpecified: arrival?.actual !== undefined,
    eta: arrival?.estimated,
    etaSpecified: arrival?.estimated !== undefined,
    arrivalType: arrival?.type,
    arrivalTypeSpecified: arrival?.type !== undefined,
    arrivalSource: arrival?.source,
    std: departure?.scheduled,
    stdSpecified: departure !== undefined,
    atd: departure?.actual,
    atdSpecified: departure?.actual !== undefined,
    etd: departure?.estimated,
    etdSpecified: departure?.estimated !== undefined,
    departureType: departure?.type,
    departureTypeSpecified: departure?.type !== undefined,
    departureSource: departure?.source,
  };
}

export function formatLocationName(call: Pick<Call, 'crs' | 'kind'>) {
  const tiploc = getTiploc(call);
  if (call.kind === 'junction') return { locationName: tiploc, tiploc, crs: undefined };
  return { locationName: getStation(call.crs).name, tiploc, crs: call.crs };
}

function formatRunIds(run: Run) {
  return {
    rid: formatRid(run),
    uid: run.schedule.uid,
    trainid: getHeadcode(run.schedule),
    sdd: formatIsoDate(run.day),
  };
}

function formatAssociation(run: Run, association: Association) {
  const associatedRun = getAssociatedRun(run, association);
  const origin = formatLocationName(getItem(associatedRun.schedule.pattern.calls, 0));
  const destination = formatLocationName(getItem(associatedRun.schedule.pattern.calls, -1));
  return {
    category: association.category,
    ...formatRunIds(associatedRun),
    origin: origin.locationName,
    originCRS: origin.crs,
    originTiploc: origin.tiploc,
    destination: destination.locationName,
    destCRS: destination.crs,
    destTiploc: destination.tiploc,
    isCancelled: false,
  };
}

export function formatLocation(run: Run, call: LiveCall) {
  const { isPass } = CALL_KINDS[call.kind];
  const { state, expectedAt, scheduledAt } = call.departure;
  const latenessSeconds = state === 'actual' ? (expectedAt - scheduledAt) / SECOND_MS : 0;
  const associations = run.schedule.associations.filter(({ crs }) => crs === call.crs && !isPass);
  return {
    isPass,
    isOperational: call.kind === 'operational',
    lateness: latenessSeconds === 0 ? undefined : String(latenessSeconds),
    associations: omitIfEmpty(associations.map((item) => formatAssociation(run, item))),
    ...formatLocationName(call),
    ...formatCallFields(call),
  };
}

export function formatIdentity({ run, reason, calls }: LiveTrain) {
  const { operatorCode, category } = run.schedule.pattern;
  const reasonField = reason && { Value: getReasonCode(reason), near: false };
  const hasCancellation = calls.some((call) => call.isCancelled);
  return {
    operator: getOperatorName(operatorCode),
    operatorCode,
    category,
    isPassengerService: true,
    isCharter: false,
    isReverseFormation: false,
    cancelReason: hasCancellation ? reasonField : undefined,
    delayReason: hasCancellation ? undefined : reasonField,
    ...formatRunIds(run),
  };
}
