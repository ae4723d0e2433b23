export { createManualClock, type Clock, type ManualClock } from './clock';
export type { Fault } from './feed/faults';
export type { Product } from './feed/products';
export type { LoggedRequest } from './feed/request-log';
export { REASONS, type Reason } from './live/reasons';
export type { ScriptedCall, ScriptedTrain, TrainChanges } from './live/script';
export { startStandIn, type StandIn, type StandInOptions } from './stand-in';
