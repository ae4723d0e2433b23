export { serviceQuerySchemas, useServices, type ServiceState } from './hooks/useServices';
export { useIsTracking } from './hooks/useTrackedService';
export { startTracking, trackingStore, type Tracking } from './model/trackingStore';
export { getArrivalDeadline } from './model/expiry';
export { findTerminus, findUserStops, updateRide } from './model/userStops';
export { DetailScreen } from './screen/DetailScreen';
