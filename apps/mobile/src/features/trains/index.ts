export * from './components/PlatformBadge';
export * from './components/StaleBanner';
export * from './components/TrainRow';
export * from './model/freshness';
export * from './model/ride';
export * from './model/rideView';
export * from './model/spokenRow';
