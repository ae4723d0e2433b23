import { Duration } from 'luxon';
import { getItem } from '../arrays';
import { MINUTES_PER_DAY, parseIsoDate, type EpochDay } from '../schedule/london-time';
import { addAssociation, type Association, type Call, type CallKind } from '../schedule/model';
import type { Run } from '../schedule/run';
import type { ScriptedCall, ScriptedTrain } from './script';

const DEFAULT_OPERATOR_CODE = 'GW';
const CATEGORY_BY_MODE = { train: 'OO', bus: 'BR', ferry: 'SS' } as const;

function parseMinuteOfDay(time = ''): number {
  return Duration.fromISOTime(time).as('minutes');
}

function getCallKind(calls: readonly ScriptedCall[], index: number): CallKind {
  if (index === 0) return 'origin';
  if (index === calls.length - 1) return 'terminus';
  return getItem(calls, index).kind ?? 'stop';
}

export function createScriptedRun(train: ScriptedTrain, uid: string, today: EpochDay): Run {
  const { operatorCode = DEFAULT_OPERATOR_CODE, mode = 'train' } = train;
  const origin = getItem(train.calls, 0);
  const departureMinute = parseMinuteOfDay(origin.depart ?? origin.arrive);
  const getOffset = (time?: string) =>
    (parseMinuteOfDay(time) - departureMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;

  const calls = train.calls.map(({ crs, arrive, depart, platform }, index): Call => ({
    crs,
    kind: getCallKind(train.calls, index),
    arrivalOffset: index === 0 ? 0 : getOffset(arrive ?? depart),
    departureOffset: getOffset(depart ?? arrive),
    platform,
    carriages: train.carriages,
  }));
  const day = train.date === undefined ? today : parseIsoDate(train.date);
  const schedule = {
    uid,
    pattern: { operatorCode, mode, category: CATEGORY_BY_MODE[mode], calls },
    departureMinute,
    day,
    isInRepeatedHour: train.inRepeatedHour,
    associations: [],
  };
  return { schedule, day };
}

export function associateRuns(category: Association['category'], main: Run, portion: Run): void {
  const { crs } = getItem(portion.schedule.pattern.calls, category === 'divide' ? 0 : -1);
  if (!main.schedule.pattern.calls.some((call) => call.crs === crs)) {
    throw new Error(`A portion cannot ${category} at ${crs}: the main train does not call there`);
  }
  addAssociation({
    category,
    crs,
    main: main.schedule,
    portion: portion.schedule,
    dayOffset: portion.day - main.day,
  });
}
